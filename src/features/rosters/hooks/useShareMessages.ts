import { countNeededPlayers, hasEnded, isActive, isFinished, type Session } from '@arba/domain';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { formatCostText, formatListText, formatNeedText, type ShareLinks } from '../shareText';

export interface ShareMessage {
  kind: 'list' | 'need' | 'cost';
  text: string;
}

/** The messages that make sense for the session as it stands, the most useful first. */
export function useShareMessages(
  session: Session,
  links: ShareLinks,
): [ShareMessage, ...ShareMessage[]] {
  const translator = useTranslation();
  const now = useNow();
  const charges = useApiQuery(
    'getSessionCharges',
    { params: { id: session.id } },
    { enabled: isFinished(session) },
  );
  const finalWorking = isFinished(session) ? charges.data?.working : undefined;
  const finalShareFils = finalWorking?.find((entry) => entry.step === 'equalShare')?.shareFils;

  const list = { kind: 'list', text: formatListText(translator, session, links) } as const;
  const need = { kind: 'need', text: formatNeedText(translator, session, links) } as const;
  const cost = {
    kind: 'cost',
    text: formatCostText(translator, session, links, finalShareFils),
  } as const;

  if (!isActive(session)) return finalShareFils === undefined ? [list] : [cost, list];
  const needsPlayers = countNeededPlayers(session) > 0 && !hasEnded(session, now);
  return needsPlayers ? [list, need, cost] : [list, cost];
}
