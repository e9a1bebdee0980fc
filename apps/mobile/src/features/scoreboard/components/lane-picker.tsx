import type {
  FollowRequest,
  RangeAddress,
  ScoreboardLink
} from '@shooting/api/scoreboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { PickerWait } from '@/features/scoreboard/components/picker-wait';
import { useLinkActions } from '@/features/scoreboard/hooks/use-link-actions';
import { useLinkText } from '@/features/scoreboard/hooks/use-link-text';
import { useLanes } from '@/features/scoreboard/hooks/use-range-picker';
import { haptic } from '@/platform/haptics';

interface Props {
  link: ScoreboardLink;
  address: RangeAddress;
  onDone: () => void;
}

export function LanePicker({ link, address, onDone }: Props) {
  const { t } = useTranslation('scoreboard');
  const text = useLinkText();
  const actions = useLinkActions(link);
  const { data: lanes, error, refetch } = useLanes(link.provider, address);
  const [chosenLane, setChosenLane] = useState(0);
  const [isOpen, setIsOpen] = useState(false);

  if (!lanes) {
    return <PickerWait error={error} onRetry={() => void refetch()} />;
  }

  if (lanes.length === 0) {
    return <Notice tone="neutral" message={t('follow.noLanes')} />;
  }

  const chosen = lanes.find(({ lane }) => lane === chosenLane);
  const hasCard = Boolean(chosen?.shotCount);

  async function follow(whom: Omit<FollowRequest, keyof RangeAddress>) {
    setIsOpen(false);

    if (await actions.follow({ ...address, ...whom })) {
      haptic('success');
      onDone();
    }
  }

  return (
    <>
      <RowGroup>
        {lanes.map(each => (
          <ListRow
            key={each.lane}
            title={t('follow.lane', { lane: each.lane })}
            detail={[
              each.name || t('follow.noName'),
              each.shotCount > 0 && text.score(each)
            ]}
            disabled={actions.busy}
            onPress={() => {
              setChosenLane(each.lane);
              setIsOpen(true);
            }}
          />
        ))}
      </RowGroup>
      <Sheet
        title={t('follow.lane', { lane: chosenLane })}
        open={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {chosen?.name ? (
            <ListRow
              icon={UserCheck}
              title={t('follow.byName', { name: chosen.name })}
              detail={t('follow.byNameDetail')}
              onPress={() => void follow({ name: chosen.name })}
            />
          ) : null}
          <ListRow
            icon={MapPin}
            title={t('follow.byLane', { lane: chosenLane })}
            detail={t(
              hasCard ? 'follow.withCardDetail' : 'follow.byLaneDetail'
            )}
            onPress={() => void follow({ lane: chosenLane })}
          />
          {hasCard && (
            <ListRow
              icon={SkipForward}
              title={t('follow.next')}
              detail={t('follow.nextDetail')}
              onPress={() =>
                void follow({ lane: chosenLane, skipCurrent: true })
              }
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}
