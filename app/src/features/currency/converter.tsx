import {
  type AmountError,
  convertAmount,
  type CurrencyPair,
  findRate,
  formatAmount,
  type RateTable,
  replaceCurrency,
  swapPair,
  validateAmount,
} from '@airport/domain/currency';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { type TextStyle, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { TextInput } from '../../components/text-input';
import { Touchable } from '../../components/touchable';
import { saveCurrencyPair } from '../../database/currency-repository';
import { useDatabaseWrite } from '../../database/database-hooks';
import { playHaptic } from '../../platform/haptics';
import { useDeviceLocale } from '../../platform/use-device-locale';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { AMOUNT_HEIGHT, SWAP_BUTTON_LAYOUT, SWAP_BUTTON_SIZE } from './converter-layout';
import { CurrencyCard } from './currency-card';

const INITIAL_AMOUNT_TEXT = '100';
const MIN_FONT_SIZE = 17;
/** The width of a bold tabular digit of Inter, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;

const ERROR_MESSAGES: Record<Exclude<AmountError, 'empty'>, string> = {
  negative: 'The amount can’t be negative.',
  invalidCharacter: 'Use digits only, without letters or other signs.',
  misplacedSeparator: 'A point, comma or space is out of place.',
  tooLarge: 'The amount can’t be more than 1 billion.',
};

/** `adjustsFontSizeToFit` does not apply to a text input, so both amounts are sized by their length. */
function getFittingStyle(text: string, availableWidth: number): TextStyle {
  const fittingSize = Math.floor(availableWidth / (text.length * DIGIT_WIDTH_RATIO));
  const { fontSize, letterSpacing } = typography.display;
  return fittingSize >= fontSize
    ? { fontSize, letterSpacing }
    : { fontSize: Math.max(MIN_FONT_SIZE, fittingSize), letterSpacing: 0 };
}

interface ConverterProps {
  pair: CurrencyPair;
  rates: RateTable['rates'];
}

export function Converter({ pair, rates }: ConverterProps): ReactElement {
  const styles = useStyles();
  const writeDatabase = useDatabaseWrite();
  const { decimalSeparator } = useDeviceLocale();
  const cardWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + spacing.lg);
  const [amountText, setAmountText] = useState(INITIAL_AMOUNT_TEXT);

  const { sourceCurrency, targetCurrency } = pair;
  const { amount, error } = validateAmount(amountText, decimalSeparator);
  const result = amount === null ? null : convertAmount({ amount, ...pair, rates });
  const resultText = result === null ? '—' : formatAmount(result, targetCurrency, { decimalSeparator });
  const codeWithoutRate = [sourceCurrency, targetCurrency].find((code) => findRate(rates, code) === null);

  function savePair(changedPair: CurrencyPair): void {
    playHaptic('selection');
    writeDatabase((database) => saveCurrencyPair(database, changedPair));
  }

  return (
    <View>
      <CurrencyCard
        title="Convert from"
        currencyCode={sourceCurrency}
        onSelect={(code) => savePair(replaceCurrency(pair, 'sourceCurrency', code))}
      >
        <TextInput
          aria-label={`Amount in ${sourceCurrency}`}
          value={amountText}
          onChangeText={setAmountText}
          placeholder="0"
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          allowFontScaling={false}
          style={[styles.input, getFittingStyle(amountText, cardWidth - SWAP_BUTTON_SIZE)]}
        />
        {error && error !== 'empty' && (
          <Text variant="caption" weight="medium" color="danger" role="alert" style={styles.error}>
            {ERROR_MESSAGES[error]}
          </Text>
        )}
      </CurrencyCard>
      <Touchable
        aria-label="Swap currencies"
        onPress={() => savePair(swapPair(pair))}
        style={styles.swapButton}
      >
        <Icon icon={ArrowUpDown} color="onAccent" />
      </Touchable>
      <CurrencyCard
        title="Convert to"
        currencyCode={targetCurrency}
        onSelect={(code) => savePair(replaceCurrency(pair, 'targetCurrency', code))}
      >
        <View aria-live="polite" style={styles.result}>
          {codeWithoutRate ? (
            <>
              <Text variant="title" color="warning">{`No rate for ${codeWithoutRate}`}</Text>
              <Text variant="caption" color="textSecondary">
                Choose another currency, or try again later.
              </Text>
            </>
          ) : (
            <Text
              aria-label={result === null ? 'No result' : `${resultText} ${targetCurrency}`}
              variant="display"
              color={result === null ? 'textSecondary' : 'accent'}
              hasTabularDigits
              selectable
              allowFontScaling={false}
              style={getFittingStyle(resultText, cardWidth)}
            >
              {resultText}
            </Text>
          )}
        </View>
      </CurrencyCard>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    height: AMOUNT_HEIGHT,
    marginRight: SWAP_BUTTON_SIZE,
    fontFamily: typography.display.fontFamily,
    fontVariant: ['tabular-nums'],
  },
  error: { marginRight: SWAP_BUTTON_SIZE },
  result: { minHeight: AMOUNT_HEIGHT, justifyContent: 'center' },
  swapButton: { ...SWAP_BUTTON_LAYOUT, borderColor: colors.background, backgroundColor: colors.accent },
}));
