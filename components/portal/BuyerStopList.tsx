import { type ReactElement, useState } from 'react';

import { StopRow } from '@/components/tour/StopRow';
import { Column } from '@/components/ui/Flex';
import type { BuyerTourStop } from '@/lib/api/schema';

import { VisitSheet } from './VisitSheet';
import { VisitStatusChip } from './VisitStatusChip';

interface BuyerStopListProps {
  stops: BuyerTourStop[];
}

export function BuyerStopList({ stops }: BuyerStopListProps): ReactElement {
  const [openMlsNumber, setOpenMlsNumber] = useState<string>();
  const openStop = stops.find(({ listing }) => listing.mlsNumber === openMlsNumber);

  return (
    <Column>
      {stops.map((stop, index) => (
        <StopRow
          key={stop.listing.mlsNumber}
          number={index + 1}
          listing={stop.listing}
          range={stop}
          chip={<VisitStatusChip status={stop.status} />}
          hasConnector={index < stops.length - 1}
          onPress={() => setOpenMlsNumber(stop.listing.mlsNumber)}
        />
      ))}
      {openStop && (
        <VisitSheet isOpen visit={openStop} onClose={() => setOpenMlsNumber(undefined)} />
      )}
    </Column>
  );
}
