import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import { useCrowded } from '@/theme/use-crowded';

interface Props {
  title: string;
  columns: readonly string[];
  rows: readonly {
    label: string;
    cells: readonly string[];
    onPress?: () => void;
  }[];
}

const ROW = 'flex-row flex-wrap items-center gap-x-1 py-2';
const MAX_CELL_GROWTH = 1.3;

/** Named rows of figures. Large text puts each name above its figures. */
export function FigureTable({ title, columns, rows }: Props) {
  const labelClass = useCrowded()
    ? 'w-full'
    : columns.length > 3
      ? 'w-[22%]'
      : 'w-[31%]';

  return (
    <Card className="gap-0 py-2">
      <View className={ROW}>
        <Text
          variant="caption"
          tone="muted"
          headingLevel={2}
          className={labelClass}
        >
          {title}
        </Text>
        {columns.map(column => (
          <Text
            key={column}
            aria-hidden
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.1}
            className="flex-1 text-right"
          >
            {column}
          </Text>
        ))}
      </View>
      {rows.map(({ label, cells, onPress }, place) => {
        const frame = {
          'aria-label': [
            label,
            ...cells.flatMap((cell, at) =>
              cell ? `${columns[at]} ${cell}` : []
            )
          ].join(', '),
          className: classes(
            ROW,
            'content-center border-t border-line',
            onPress && 'min-h-12'
          )
        };
        const content = (
          <>
            <Text
              variant="small"
              weight={onPress && 'semibold'}
              tone={onPress ? 'accent' : 'soft'}
              className={labelClass}
            >
              {label}
            </Text>
            {cells.map((cell, at) => (
              <Text
                key={at}
                variant="small"
                weight="medium"
                numeric
                maxFontSizeMultiplier={MAX_CELL_GROWTH}
                className="flex-1 text-right"
              >
                {cell}
              </Text>
            ))}
          </>
        );

        return onPress ? (
          <Tappable key={place} {...frame} feedback="dim" onPress={onPress}>
            {content}
          </Tappable>
        ) : (
          <View key={place} {...frame} accessible role="group">
            {content}
          </View>
        );
      })}
    </Card>
  );
}
