import { View } from 'react-native';
import Svg, { Circle, Polygon, Rect } from 'react-native-svg';

import { Row, Text, Touchable, useFittingFontScale } from '../../components';
import { t } from '../../i18n';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  THEME_NAMES,
  type ThemeName,
  THEMES,
} from '../../theme';

function ThemeSwatch({ themeName }: { themeName: ThemeName }) {
  const { colors } = THEMES[themeName === 'system' ? 'light' : themeName];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 50 50">
      <Rect width={50} height={50} fill={colors.background} />
      {themeName === 'system' && (
        <Polygon points="50,0 50,50 0,50" fill={THEMES.dark.colors.background} />
      )}
      <Circle cx={25} cy={25} r={8} fill={colors.brand} />
    </Svg>
  );
}

interface ThemePickerProps {
  value: ThemeName;
  onChange: (themeName: ThemeName) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps) {
  const styles = useStyles();
  const maxFontScale = useFittingFontScale();
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('settings.appearance.theme')}>
      {THEME_NAMES.map((themeName) => (
        <Touchable
          key={themeName}
          role="radio"
          aria-checked={themeName === value}
          onPress={() => onChange(themeName)}
          style={styles.option}
        >
          <View style={[styles.swatch, themeName === value && styles.selected]}>
            <ThemeSwatch themeName={themeName} />
          </View>
          <Text
            variant="unit"
            color={themeName === value ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale}
          >
            {t(`settings.appearance.themes.${themeName}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  swatch: {
    width: '88%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  selected: { borderWidth: 2, borderColor: colors.brand },
}));
