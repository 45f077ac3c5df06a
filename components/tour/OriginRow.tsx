import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DisclosureIcon } from '@/components/ui/DisclosureIcon';
import { Column, Row } from '@/components/ui/Flex';
import { RADII } from '@/constants/theme';
import { useIsDisabled } from '@/hooks/useIsDisabled';
import type { TourEditor } from '@/hooks/useTourEditor';
import { createThemedStyles } from '@/lib/theme';
import { getDeparture } from '@/lib/tour/draft';
import { describeLeg } from '@/lib/tour/stop';

import { TimelineRow } from './TimelineRow';

interface OriginRowProps {
  editor: TourEditor;
  onPress: () => void;
}

export function OriginRow({ editor, onPress }: OriginRowProps): ReactElement {
  const { t } = useTranslation('tour');
  const styles = useStyles();
  const isDisabled = useIsDisabled({ isWrite: true, disabled: !editor.isEditable });
  const { origin, stops } = editor.draft;
  const firstStop = editor.schedule?.stops[0];

  return (
    <TimelineRow
      marker={<View style={styles.dot} />}
      hasConnector={stops.length > 0}
      legText={firstStop && describeLeg(getDeparture(editor.draft), firstStop)}
      onPress={isDisabled ? undefined : onPress}
    >
      <Row>
        <Column fill>
          <AppText variant="caption" color="textTertiary">
            {t('origin.title')}
          </AppText>
          <AppText variant="bodyStrong" color={origin ? 'text' : 'brand'}>
            {origin ? (origin.address ?? t('origin.phoneLocation')) : t('origin.choose')}
          </AppText>
        </Column>
        {!isDisabled && <DisclosureIcon />}
      </Row>
    </TimelineRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 14, height: 14, borderRadius: RADII.pill, backgroundColor: colors.text },
}));
