import { compareByCodeUnit, sumBy } from '../common';
import type { LateTier, Rules } from '../rules/schemas';
import type { WorkingStep } from './working';

export interface SplitPlayer {
  userId: string;
  /** Null for a no-show. */
  minutesLate: number | null;
}

export interface SplitCharge {
  userId: string;
  kind: 'late' | 'noShow' | 'share';
  amountFils: number;
}

export interface CostSplit {
  charges: SplitCharge[];
  /** What fees leave unpaid when nobody attended. */
  uncoveredFils: number;
  working: WorkingStep[];
}

type FeeRules = Pick<Rules, 'lateTiers' | 'noShowFeeFils'>;

/** The players who owe one and the same fee. */
interface FeeGroup {
  kind: 'late' | 'noShow';
  feeFils: number;
  userIds: string[];
}

/** The highest tier that `minutesLate` reaches. */
function findLateTier(lateTiers: LateTier[], minutesLate: number): LateTier | undefined {
  return sortHighestFirst(lateTiers).find((tier) => tier.afterMin <= minutesLate);
}

function sortHighestFirst(lateTiers: LateTier[]): LateTier[] {
  return [...lateTiers].sort((left, right) => right.afterMin - left.afterMin);
}

function getSortedUserIds(players: SplitPlayer[]): string[] {
  return players.map((player) => player.userId).sort(compareByCodeUnit);
}

/** Divides `totalFils` equally; the odd fils go one each to the first of `userIds`. */
function divideEqually(
  totalFils: number,
  userIds: string[],
  kind: SplitCharge['kind'],
): SplitCharge[] {
  const equalFils = Math.floor(totalFils / userIds.length);
  const oddFils = totalFils % userIds.length;
  return userIds.map((userId, index) => ({
    userId,
    kind,
    amountFils: equalFils + (index < oddFils ? 1 : 0),
  }));
}

/** Groups fees in the order in which they cover the cost: no-shows, then late tiers downwards. */
function groupFees(rules: FeeRules, players: SplitPlayer[]): FeeGroup[] {
  const noShows = players.filter(({ minutesLate }) => minutesLate === null);
  const lateGroups = sortHighestFirst(rules.lateTiers).map((tier): FeeGroup => {
    const latePlayers = players.filter(
      ({ minutesLate }) =>
        minutesLate !== null && findLateTier(rules.lateTiers, minutesLate) === tier,
    );
    return { kind: 'late', feeFils: tier.feeFils, userIds: getSortedUserIds(latePlayers) };
  });
  return [
    { kind: 'noShow', feeFils: rules.noShowFeeFils, userIds: getSortedUserIds(noShows) },
    ...lateGroups,
  ];
}

/** Lists each fee by lateness, so that the order of unnamed lines does not identify a player. */
function describeFees(rules: FeeRules, players: SplitPlayer[]): WorkingStep[] {
  const getSortKey = (player: SplitPlayer): number => player.minutesLate ?? Number.MAX_SAFE_INTEGER;
  return [...players]
    .sort(
      (left, right) =>
        getSortKey(left) - getSortKey(right) || compareByCodeUnit(left.userId, right.userId),
    )
    .flatMap(({ userId, minutesLate }): WorkingStep[] => {
      if (minutesLate === null)
        return [{ step: 'noShowFee', userId, feeFils: rules.noShowFeeFils }];
      const tier = findLateTier(rules.lateTiers, minutesLate);
      return tier ? [{ step: 'lateFee', userId, minutesLate, ...tier }] : [];
    });
}

/** Charges the fees, reducing the lowest tiers first where together they exceed `costFils`. */
function chargeFees(costFils: number, feeGroups: FeeGroup[]): Omit<CostSplit, 'uncoveredFils'> {
  const charges: SplitCharge[] = [];
  const working: WorkingStep[] = [];
  const feesFils = sumBy(feeGroups, (group) => group.feeFils * group.userIds.length);
  if (feesFils > costFils) working.push({ step: 'feesCapped', feesFils, costFils });

  let uncoveredFils = costFils;
  for (const { kind, feeFils, userIds } of feeGroups) {
    const groupFils = Math.min(feeFils * userIds.length, uncoveredFils);
    uncoveredFils -= groupFils;
    for (const charge of divideEqually(groupFils, userIds, kind)) {
      const { userId, amountFils } = charge;
      charges.push(charge);
      if (amountFils < feeFils) {
        working.push({ step: 'feeReduced', userId, kind, fromFils: feeFils, toFils: amountFils });
      }
    }
  }
  return { charges, working };
}

function shareRemainder(remainderFils: number, userIds: string[]): CostSplit {
  if (remainderFils === 0) return { charges: [], uncoveredFils: 0, working: [] };
  if (userIds.length === 0) {
    const uncoveredFils = remainderFils;
    return { charges: [], uncoveredFils, working: [{ step: 'uncovered', uncoveredFils }] };
  }
  const playerCount = userIds.length;
  const shareFils = Math.floor(remainderFils / playerCount);
  const oddFils = remainderFils % playerCount;
  const working: WorkingStep[] = [{ step: 'equalShare', remainderFils, playerCount, shareFils }];
  if (oddFils > 0)
    working.push({ step: 'oddFils', count: oddFils, userIds: userIds.slice(0, oddFils) });
  return { charges: divideEqually(remainderFils, userIds, 'share'), uncoveredFils: 0, working };
}

/** Late and no-show fees cover the cost first; those who attended share the rest, to the fils. */
export function splitCost(input: {
  costFils: number;
  rules: FeeRules;
  players: SplitPlayer[];
}): CostSplit {
  const { costFils, rules, players } = input;
  const fees = chargeFees(costFils, groupFees(rules, players));
  const feesFils = sumBy(fees.charges, (charge) => charge.amountFils);
  const remainderFils = costFils - feesFils;
  const attendees = players.filter((player) => player.minutesLate !== null);
  const shares = shareRemainder(remainderFils, getSortedUserIds(attendees));

  const working: WorkingStep[] = [
    { step: 'cost', costFils },
    ...describeFees(rules, players),
    ...fees.working,
  ];
  if (feesFils > 0) working.push({ step: 'remainder', costFils, feesFils, remainderFils });
  return {
    charges: [...fees.charges, ...shares.charges].filter((charge) => charge.amountFils > 0),
    uncoveredFils: shares.uncoveredFils,
    working: [...working, ...shares.working],
  };
}
