import { getFace, type FaceCode } from '@shooting/domain/disciplines/faces';
import { keyedShot, type Key } from '@shooting/domain/entry/shot-entry';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable, type TappableProps } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { formatShot } from '@/features/analysis';
import { useEntry, useEntryActions } from '@/features/entry/hooks/use-entry';
import { classes } from '@/lib/classes';
import { useFormat } from '@/lib/format/use-format';
import { haptic } from '@/platform/haptics';

const TENTHS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

interface KeyProps extends Omit<TappableProps, 'children'> {
  isTop?: boolean;
  children: ReactNode;
}

function KeyButton({ isTop, children, ...rest }: KeyProps) {
  return (
    <View className="grow p-[3px]" style={{ width: '24.9%' }}>
      <Tappable
        repeats
        {...rest}
        className={classes(
          'h-12 items-center justify-center rounded-md',
          isTop ? 'border border-selected-line bg-selected' : 'bg-fill'
        )}
      >
        {typeof children === 'string' ? (
          <Text variant="heading" numeric maxFontSizeMultiplier={1.3}>
            {children}
          </Text>
        ) : (
          children
        )}
      </Tappable>
    </View>
  );
}

/** The rings rise towards the bottom row, so the usual ones lie nearest the thumb. */
export function EntryKeypad({ face }: { face: FaceCode | null }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { store, put } = useEntryActions();
  const scoring = useEntry(state => state.draft.scores.scoring);
  const maxRing = useEntry(state => state.draft.scores.discipline.maxRing);
  const isFull = useEntry(state => state.cursor === null);
  const ringKey = useEntry(state => state.ringKey);
  const setRingKey = (key: Key | null) => store.setState({ ringKey: key });
  const boxValue = (face && getFace(face).boxValue) ?? 0;
  const pending = scoring === 'decimal' && !isFull ? ringKey : null;
  const rings: Key[] = [
    ...Array.from({ length: maxRing + 1 }, (_, ring) => ({ ring, isX: false })),
    { ring: maxRing, isX: true }
  ];

  function press(key: Key) {
    const { cursor, draft } = store.getState();
    const needsTenth =
      scoring === 'decimal' && key.ring > 0 && key.tenth === undefined;

    haptic('light');
    setRingKey(needsTenth ? key : null);

    if (cursor && !needsTenth) {
      put(keyedShot(draft.scores, cursor, key));
    }
  }

  return (
    <View testID="keypad" className="-m-[3px] flex-row flex-wrap">
      {pending ? (
        <>
          {TENTHS.map(tenth => (
            <KeyButton key={tenth} onPress={() => press({ ...pending, tenth })}>
              {format.number(pending.ring + tenth / 10, 1)}
            </KeyButton>
          ))}
          <View style={{ width: '24.9%' }} />
          <KeyButton
            aria-label={t('keypad.otherRing')}
            onPress={() => setRingKey(null)}
          >
            <Icon icon={Delete} size={22} />
          </KeyButton>
        </>
      ) : (
        rings.map((key, at) => (
          <KeyButton
            key={at}
            isTop={key.ring === maxRing}
            disabled={isFull || (key.ring > 0 && key.ring < boxValue)}
            onPress={() => press(key)}
          >
            {formatShot(format, { value: key.ring, isX: key.isX }, 'whole')}
          </KeyButton>
        ))
      )}
    </View>
  );
}
