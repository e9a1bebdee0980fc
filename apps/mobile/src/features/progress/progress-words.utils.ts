import { hasUsualScoring, type Course } from '@shooting/domain/progress/course';
import { getMargin, type Mark } from '@shooting/domain/progress/marks';
import type { Tally } from '@shooting/domain/progress/tally';
import type { TFunction } from 'i18next';
import { formatInnerTens, formatTotal } from '@/features/analysis';
import type { DisciplineNames } from '@/lib/discipline-names';
import type { Formats } from '@/lib/format/formats';

/** How courses, records and margins read, the same on every screen and in a notification. */
export function createProgressWords(
  t: TFunction<'progress'>,
  format: Formats,
  names: DisciplineNames
) {
  const score = (value: number, { scoring }: Course) =>
    formatTotal(format, value, scoring);

  // A digit more than elsewhere, since a record can fall by 0.01 mm.
  const radius = (mm: number) =>
    `${format.number(mm / format.mmPerLengthUnit, format.lengthUnit === 'mm' ? 2 : 3)}\u00A0${format.lengthUnit}`;

  const amount = (value: number, mark: Mark) =>
    mark.metric === 'meanRadius' ? radius(value) : score(value, mark.course);

  function withScoring(name: string, course: Course) {
    const notes = [
      !hasUsualScoring(course) && t(`course.${course.scoring}`),
      course.isFormer && t('course.former')
    ].filter(Boolean);

    return notes.length > 0 ? `${name} (${notes.join(', ')})` : name;
  }

  /** The stage's name, for a course that is one of several stages. */
  function nameSoleStage({ discipline, stageShots, shots }: Course) {
    const { stages } = discipline;
    const stage = stages.length > 1 && stages[stageShots.indexOf(shots)];

    return stage ? names.stage(stage) : null;
  }

  function nameLength(of: Course) {
    const { stages } = of.discipline;
    const shots = t('course.shots', { count: of.shots });
    const stage = nameSoleStage(of);

    if (of.isFullMatch) {
      return t('course.fullMatch');
    }

    if (stage) {
      return `${stage}, ${shots}`;
    }

    return stages.length > 1
      ? `${shots} (${stages.map((_, at) => of.stageShots[at] ?? 0).join('+')})`
      : shots;
  }

  /** On the screen of the session that set it, which shows the rest of the course. */
  function ownRecord({ metric, course: of, result }: Mark): string {
    const name = t(`metric.${metric}`);

    if (of.isFullMatch) {
      return name;
    }

    return (
      (of.key !== result.course.key && nameSoleStage(of)) ||
      `${name} (${t('course.shots', { count: of.shots })})`
    );
  }

  const course = (of: Course) => withScoring(nameLength(of), of);

  /** Signed as the figure moved: up for a score, down for a radius. */
  function margin(mark: Mark, previous: Mark): string {
    const by = getMargin(mark, previous);

    return by === 0
      ? t('records.moreInnerTens')
      : (mark.metric === 'meanRadius' ? '−' : '+') + amount(by, mark);
  }

  return {
    score,
    radius,
    course,
    margin,
    ownRecord,
    average: (value: number | null) =>
      value === null ? '–' : format.number(value, 1),
    best: ({ highest }: Tally, of: Course) =>
      highest ? score(highest.value, of) : '–',
    value: (mark: Mark) => amount(mark.value, mark),
    discipline: (of: Course) =>
      (!of.isFormer && of.discipline.name) ||
      names.discipline(of.disciplineCode),

    /** The course is named unless it is the full match. */
    record: ({ metric, course: of }: Mark) =>
      of.isFullMatch
        ? withScoring(t(`metric.${metric}`), of)
        : `${t(`metric.${metric}`)} · ${course(of)}`,

    /** The day, and what else is worth knowing about a mark. */
    facts: ({ result, innerTens, course: of }: Mark) => [
      format.day(result.day),
      ...(innerTens ? [formatInnerTens(innerTens, of.discipline.maxRing)] : []),
      ...(result.session.isMatch
        ? [result.session.matchName ?? t('trend.match')]
        : [])
    ],

    beat: (mark: Mark, previous: Mark) =>
      getMargin(mark, previous) === 0
        ? t('celebration.beatOnInnerTens')
        : t('celebration.beat', {
            margin: margin(mark, previous),
            previous: amount(previous.value, previous)
          })
  };
}
