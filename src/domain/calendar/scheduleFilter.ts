import type { DueItemKind, MilestoneKind, Schedule } from '@/domain/schedule';

const MILESTONE_OWNER_KINDS: Partial<Record<MilestoneKind, DueItemKind>> = {
  statementClosing: 'card',
  trialEnd: 'subscription',
};

/** Removes the due items of `hiddenKinds`, and the milestones that belong to them. */
export function filterSchedule(schedule: Schedule, hiddenKinds: readonly DueItemKind[]): Schedule {
  if (hiddenKinds.length === 0) return schedule;
  const kindsByTargetId = new Map(schedule.dueItems.map((item) => [item.targetId, item.kind]));

  function isVisible(kind: DueItemKind | undefined): boolean {
    return kind === undefined || !hiddenKinds.includes(kind);
  }

  return {
    dueItems: schedule.dueItems.filter((item) => isVisible(item.kind)),
    milestones: schedule.milestones.filter(({ kind, targetId }) =>
      isVisible(MILESTONE_OWNER_KINDS[kind] ?? kindsByTargetId.get(targetId)),
    ),
  };
}
