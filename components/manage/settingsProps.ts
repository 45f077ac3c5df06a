import type { ListingSettings } from '@/lib/api/schema';

export interface SettingsProps {
  settings: ListingSettings;
}
