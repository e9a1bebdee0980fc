import { measureGroup } from '@shooting/domain/analysis/group';
import type { Position } from '@shooting/domain/scoring/score-position';
import type { Card } from '@shooting/scan/cards';
import { useState } from 'react';
import { haptic } from '@/platform/haptics';

export type HitEditor = ReturnType<typeof useHitEditor>;

const CENTRE = { xMm: 0, yMm: 0 };
/** One press of an arrow, as a share of the hole's diameter. */
const NUDGE = 0.1;

function placed({ xMm, yMm }: Position) {
  return {
    xMm: Math.round(xMm * 100) / 100,
    yMm: Math.round(yMm * 100) / 100,
    doubtful: false
  };
}

export function useHitEditor(card: Card, onChange: (card: Card) => void) {
  const { hits, holeDiameterMm } = card;
  const [selected, setSelected] = useState<number | null>(null);
  /** What the close-up is centred on; null shows the whole card. */
  const [closeUp, setCloseUp] = useState<Position | null>(null);
  const hit = selected === null ? undefined : hits[selected];

  function select(place: number) {
    haptic('selection');
    setSelected(place === selected ? null : place);
  }

  function add(position: Position) {
    haptic('light');
    onChange({ ...card, hits: [...hits, placed(position)] });
    setSelected(hits.length);
  }

  function move(position: Position) {
    onChange({
      ...card,
      hits: hits.map(each => (each === hit ? placed(position) : each))
    });
  }

  return {
    card,
    selected,
    hit,
    closeUp,
    move,
    toggleCloseUp: () =>
      setCloseUp(
        closeUp ? null : (hit ?? measureGroup(hits)?.centre ?? CENTRE)
      ),

    /** From the list, where the hit may lie outside the close-up. */
    choose(place: number) {
      select(place);
      setCloseUp(closeUp && (hits[place] ?? closeUp));
    },

    /** Selects the nearest hit within reach, or else adds one. */
    tap(position: Position, reachMm: number) {
      const gaps = hits.map(({ xMm, yMm }) =>
        Math.hypot(xMm - position.xMm, yMm - position.yMm)
      );
      const nearest = Math.min(...gaps);

      if (nearest <= Math.max(reachMm, holeDiameterMm / 2)) {
        select(gaps.indexOf(nearest));
      } else {
        add(position);
      }
    },

    /** Overlapping the selected hit, since that is where a missed one usually hides. */
    addBeside: () =>
      add(
        hit
          ? { xMm: hit.xMm + holeDiameterMm / 2, yMm: hit.yMm }
          : (closeUp ?? CENTRE)
      ),

    nudge(right: number, up: number) {
      if (hit) {
        move({
          xMm: hit.xMm + right * NUDGE * holeDiameterMm,
          yMm: hit.yMm + up * NUDGE * holeDiameterMm
        });
      }
    },

    remove() {
      haptic('warning');
      onChange({ ...card, hits: hits.filter(each => each !== hit) });
      setSelected(null);
    }
  };
}
