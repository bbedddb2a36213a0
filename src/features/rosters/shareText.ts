import {
  countNeededPlayers,
  createRange,
  estimateFullShareFils,
  estimateProvisionalShareFils,
  findSignup,
  formatRosterEntry,
  getCapacity,
  getPlaceHolders,
  getSessionEnd,
  getStandbyQueue,
  isActive,
  toGstTime,
  type Session,
  type Signup,
} from '@arba/domain';
import { formatPersonName, joinDetails, type Translator } from '@/i18n';

export interface ShareLinks {
  sessionUrl: string;
  inviteUrl?: string;
}

type Paragraph = (string | false)[];

function joinParagraphs(paragraphs: Paragraph[]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

/** Each link has a line of its own, so that no direction mark becomes part of it in a chat. */
function formatLinks({ t }: Translator, { sessionUrl, inviteUrl }: ShareLinks): Paragraph {
  const inviteLines = inviteUrl ? [t('sharing.text.invite'), inviteUrl] : [];
  return [t('sharing.text.link'), sessionUrl, ...inviteLines];
}

function formatOccasion({ t }: Translator, session: Session): Paragraph {
  return [
    t('sharing.text.when', { startAt: session.start, end: toGstTime(getSessionEnd(session)) }),
    t('sharing.text.where', { where: joinDetails(session.club.name, session.groupName) }),
  ];
}

function formatPrice({ t }: Translator, session: Session): string | false {
  const shareFils = estimateFullShareFils(session);
  return isActive(session) && shareFils > 0 && t('sharing.text.price', { shareFils });
}

function formatEntry(
  translator: Translator,
  session: Session,
  number: number,
  signup?: Signup,
): string {
  const { t } = translator;
  if (!signup) return t('sharing.text.entry', { number, name: '' }).trim();
  const sponsor = signup.sponsorId ? findSignup(session, signup.sponsorId)?.user : undefined;
  return formatRosterEntry(
    {
      name: formatPersonName(translator, signup.user),
      sponsorName: sponsor?.displayName || undefined,
    },
    ({ name, sponsorName }) =>
      sponsorName
        ? t('sharing.text.guestEntry', { number, name, sponsorName })
        : t('sharing.text.entry', { number, name }),
  );
}

/** The numbered list with its empty places. Pasting it back gives the same roster. */
export function formatListText(
  translator: Translator,
  session: Session,
  links: ShareLinks,
): string {
  const holders = getPlaceHolders(session);
  const standby = getStandbyQueue(session);
  return joinParagraphs([
    [...formatOccasion(translator, session), formatPrice(translator, session)],
    createRange(1, getCapacity(session)).map((number) =>
      formatEntry(translator, session, number, holders[number - 1]),
    ),
    [
      standby.length > 0 && translator.t('sharing.text.standby'),
      ...standby.map((signup) => formatEntry(translator, session, signup.position, signup)),
    ],
    formatLinks(translator, links),
  ]);
}

export function formatNeedText(
  translator: Translator,
  session: Session,
  links: ShareLinks,
): string {
  return joinParagraphs([
    [translator.t('sharing.text.need', { count: countNeededPlayers(session) })],
    [...formatOccasion(translator, session), formatPrice(translator, session)],
    formatLinks(translator, links),
  ]);
}

/** Names nobody. Without `finalShareFils` the cost per head is an estimate. */
export function formatCostText(
  translator: Translator,
  session: Session,
  links: ShareLinks,
  finalShareFils?: number,
): string {
  const { t } = translator;
  const estimateFils = estimateProvisionalShareFils(session);
  return joinParagraphs([
    [
      finalShareFils === undefined
        ? t('sharing.text.estimate', { shareFils: estimateFils })
        : t('sharing.text.share', { shareFils: finalShareFils }),
      t('sharing.text.total', { costFils: session.courtCostFils }),
    ],
    formatOccasion(translator, session),
    formatLinks(translator, links),
  ]);
}
