import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Row } from './layout/Row';
import { Text } from './Text';

const VARIANTS_BY_SIZE = {
  large: { value: 'display', unit: 'headline' },
  medium: { value: 'title', unit: 'caption' },
  small: { value: 'bodyStrong', unit: 'caption' },
} as const;

type StatProps = {
  value: string;
  unit?: string;
  caption?: string;
  size?: keyof typeof VARIANTS_BY_SIZE;
  align?: 'left' | 'center';
  onInverse?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Stat({
  value,
  unit,
  caption,
  size = 'medium',
  align = 'left',
  onInverse,
  style,
}: StatProps): ReactElement {
  const variants = VARIANTS_BY_SIZE[size];
  const secondaryColor = onInverse ? 'textInverseSecondary' : 'textSecondary';
  return (
    <View accessible style={style}>
      <Row gap="none" align="baseline" justify={align === 'center' ? 'center' : 'flex-start'} wrap>
        <Text variant={variants.value} color={onInverse ? 'textInverse' : 'textPrimary'} tabular>
          {value}
        </Text>
        {unit ? (
          <Text variant={variants.unit} color={secondaryColor}>{`\u00A0${unit}`}</Text>
        ) : null}
      </Row>
      {caption ? (
        <Text variant="caption" color={secondaryColor} align={align}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
