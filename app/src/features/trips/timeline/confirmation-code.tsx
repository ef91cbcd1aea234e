import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { useCopyText } from '../use-copy-text';

export function ConfirmationCode({ code }: { code: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <Touchable
      aria-label={`Copy confirmation ${code}`}
      onPress={() => copyText(code, 'Confirmation copied')}
      style={styles.button}
    >
      <Text variant="caption" weight="bold" style={styles.code}>
        {code}
      </Text>
      <Icon icon={Copy} color="accent" size={15} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
  code: { flexShrink: 1, letterSpacing: 0.3 },
});
