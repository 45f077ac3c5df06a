import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type DisablingProps, useIsDisabled } from '@/hooks/useIsDisabled';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

interface StepperProps extends DisablingProps {
  /** Names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  formatValue = String,
  onChange,
  ...disablingProps
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const isDisabled = useIsDisabled(disablingProps);
  return (
    <Row>
      <IconButton
        icon={Minus}
        variant="tinted"
        label={t('decrease', { label })}
        disabled={isDisabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <LiveText variant="button" align="center" style={styles.value}>
        {formatValue(value)}
      </LiveText>
      <IconButton
        icon={Plus}
        variant="tinted"
        label={t('increase', { label })}
        disabled={isDisabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 56 },
});
