import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../icon-badge';
import { Text } from '../text';

const FLAG_SIZE = 36;
/** From "A" to the regional indicator symbol for A. Two such symbols form a flag emoji. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

function getFlagEmoji(countryCode: string): string {
  return countryCode.replace(/[A-Z]/g, (letter) =>
    String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

/** An ISO 4217 code starts with its country's code, or with X if several countries share the currency. */
export function CurrencyFlag({ currencyCode }: { currencyCode: string }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      {currencyCode.startsWith('X') ? (
        <IconBadge icon={Coins} size={FLAG_SIZE} />
      ) : (
        <Text allowFontScaling={false} style={styles.emoji}>
          {getFlagEmoji(currencyCode.slice(0, 2))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minWidth: FLAG_SIZE, alignItems: 'center' },
  emoji: { fontSize: 28, lineHeight: FLAG_SIZE },
});
