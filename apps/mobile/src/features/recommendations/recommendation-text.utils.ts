import { nameKey } from '@shooting/domain/gear/names';
import {
  listChecks,
  findDirections
} from '@shooting/domain/recommendations/advice';
import {
  CATEGORIES,
  type Category,
  type Finding
} from '@shooting/domain/schemas/finding.schema';
import type { Recommendation } from '@shooting/domain/recommendations/recommend';
import type { Settings } from '@shooting/domain/schemas/settings.schema';
import type { TFunction } from 'i18next';
import { currentDisciplineNames } from '@/lib/discipline-names';
import type { Formats } from '@/lib/format/formats';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { currentCatalogue } from '@/store/catalogue';

type Translate = TFunction<'recommendations'>;

const CATEGORY_BY_NAME = new Map(
  CATEGORIES.flatMap(category =>
    [
      category,
      en.recommendations.category[category],
      es.recommendations.category[category]
    ].map(name => [nameKey(name), category] as const)
  )
);

/** Another program may name one of our categories in either language, or one of its own. */
export function findCategory({
  category
}: Recommendation): Category | undefined {
  return CATEGORY_BY_NAME.get(nameKey(category));
}

export function describeCategory(t: Translate, item: Recommendation): string {
  const category = findCategory(item);

  return category ? t(`category.${category}`) : item.category;
}

function findDiscipline(finding: Finding) {
  return currentCatalogue().find(
    'disciplineCode' in finding ? finding.disciplineCode : null
  );
}

function stageText(t: Translate, finding: Finding): string | undefined {
  const stage =
    'stage' in finding && findDiscipline(finding)?.stages[finding.stage ?? -1];

  return stage ? currentDisciplineNames(t).stage(stage) : undefined;
}

/** What the finding is about: its discipline and, for a group, the stage. */
export function describeScope(
  t: Translate,
  { finding }: Recommendation
): string | undefined {
  return finding && 'disciplineCode' in finding
    ? [
        currentDisciplineNames(t).discipline(finding.disciplineCode),
        finding.rule === 'off-centre' && stageText(t, finding)
      ]
        .filter(Boolean)
        .join(' · ')
    : undefined;
}

function getFindingTitle(t: Translate, finding: Finding): string {
  switch (finding.rule) {
    case 'training':
      return t(`drill.${finding.drill}.title`);
    case 'off-centre':
      return t('title.off-centre', {
        direction: t(`direction.${findDirections(finding).group}`)
      });
    case 'weak-stage':
      return t('title.weak-stage', { stage: stageText(t, finding) });
    default:
      return t(`title.${finding.rule}`);
  }
}

export function getRecommendationTitle(
  t: Translate,
  item: Recommendation
): string {
  return item.finding
    ? getFindingTitle(t, item.finding)
    : item.text.trim() || describeCategory(t, item);
}

export function describeEvidence(
  t: Translate,
  format: Formats,
  finding: Finding
): string {
  if (finding.rule === 'long-break') {
    return t('evidence.long-break', { day: format.day(finding.lastDay) });
  }

  if (finding.rule === 'training' && finding.fault) {
    return `${getFindingTitle(t, finding.fault)}. ${describeEvidence(t, format, finding.fault)}`;
  }

  const sessions = t('sessions', { count: finding.sessions });

  switch (finding.rule) {
    case 'training':
      return finding.percent === undefined
        ? t('evidence.unscored')
        : t('evidence.training', {
            sessions,
            percent: format.percent(finding.percent / 100, 1)
          });
    case 'off-centre':
      return t(
        finding.pointsLost ? 'evidence.costly-offset' : 'evidence.off-centre',
        {
          sessions,
          points: format.number(finding.pointsLost ?? 0, 1),
          distance: format.length(Math.hypot(finding.xMm, finding.yMm))
        }
      );
    case 'tall-group':
    case 'wide-group':
      return t(`evidence.${finding.rule}`, {
        sessions,
        ratio: format.number(finding.ratio, 1)
      });
    case 'uneven-rhythm':
      return t('evidence.uneven-rhythm', {
        sessions,
        mean: format.number(finding.meanSec, 1),
        deviation: format.number(finding.deviationSec, 1)
      });
    default:
      return t(`evidence.${finding.rule}`, {
        sessions,
        points: format.number(finding.pointsBelow, 1)
      });
  }
}

export function checkTexts(
  t: Translate,
  finding: Finding,
  hand: Settings['hand']
): string[] {
  const checks = listChecks(finding, hand, findDiscipline(finding)).map(check =>
    t(`check.${check}`)
  );

  if (finding.rule !== 'off-centre') {
    return checks;
  }

  const move = t(`move.${findDirections(finding).correction}`);

  return [t('correction', { move }), ...checks];
}
