import type { ComponentProps } from 'react';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartPanel } from './ChartPanel';
import type { Action } from '../../../components';
import { Column, IconButton } from '../../../components';
import { SummaryThemeProvider } from '../../../theme';

interface ChartTileProps extends ComponentProps<typeof ChartPanel> {
  action: Required<Action>;
}

/** A ChartPanel with a second action, on a button in its corner and on a long press. */
export function ChartTile({ action, ...panelProps }: ChartTileProps) {
  const isSummary = panelProps.variant === 'summary';
  // The button is the card's sibling, because a screen reader cannot reach one nested in another.
  const ButtonTheme = isSummary ? SummaryThemeProvider : Fragment;
  return (
    <Column fill={panelProps.variant === 'compact'}>
      <ChartPanel {...panelProps} onLongPress={action.onPress} />
      <View style={[styles.button, isSummary && styles.summaryButton]}>
        <ButtonTheme>
          <IconButton
            icon={action.icon}
            variant="plain"
            color="textSecondary"
            accessibilityLabel={action.label}
            onPress={action.onPress}
          />
        </ButtonTheme>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 2, right: 4 },
  summaryButton: { top: 4, right: 8 },
});
