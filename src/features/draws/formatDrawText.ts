import {
  createRange,
  getTeamSize,
  resolveLineup,
  type Draw,
  type DrawnSignup,
  type Session,
} from '@arba/domain';
import { formatSessionSubtitle } from '@/features/sessions/sessionText';
import { formatPersonName, type Translator } from '@/i18n';

/** A round as plain text for a group chat. Levels are left out, as the chat may include outsiders. */
export function formatDrawText(translator: Translator, session: Session, draw: Draw): string {
  const { t } = translator;
  const { courts, resting } = resolveLineup(draw, session);
  const formatName = (player: DrawnSignup | undefined): string =>
    player ? formatPersonName(translator, player.user) : t('common.freePlace');
  const formatTeam = (team: DrawnSignup[]): string =>
    createRange(0, getTeamSize(session.rules.maxPerCourt) - 1)
      .map((index) => formatName(team[index]))
      .join(t('draws.text.teamSeparator'));

  const lines = [
    formatSessionSubtitle(translator, session),
    t('draws.round', { round: draw.round }),
    '',
    ...courts.map(({ court, teamA, teamB }) =>
      t('draws.text.court', { court, teamA: formatTeam(teamA), teamB: formatTeam(teamB) }),
    ),
  ];
  if (resting.length > 0) {
    const names = resting.map(formatName).join(t('common.listSeparator'));
    lines.push(t('draws.text.rotating', { names }));
  }
  return lines.join('\n');
}
