export const working = {
  someone: 'A player',
  cost: 'The court cost %{costFils}.',
  lateFee: '%{name} was %{minutesLate} min late. From %{afterMin} min the fee is %{feeFils}.',
  noShowFee: "%{name} didn't play. The no-show fee is %{feeFils}.",
  feesCapped:
    'Fees come to %{feesFils}, more than the cost, so they are cut to %{costFils}: the lowest late fee first, no-shows last.',
  feeReduced: {
    late: "%{name}'s late fee goes from %{fromFils} to %{toFils}.",
    noShow: "%{name}'s no-show fee goes from %{fromFils} to %{toFils}.",
  },
  remainder: 'Fees cover %{feesFils} first, which leaves %{remainderFils}.',
  equalShare: {
    one: 'The one player who came pays %{shareFils}.',
    other: '%{remainderFils} shared by the %{count} who played is %{shareFils} each.',
  },
  oddFils: {
    one: '1 fils is left over, so one player pays 1 fils more.',
    other: '%{count} fils are left over, so %{count} players pay 1 fils more.',
  },
  oddFilsPayers: 'That applies to %{names}.',
  uncovered: 'Nobody played, so %{uncoveredFils} is not covered.',
};
