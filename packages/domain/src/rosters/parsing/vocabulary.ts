/* The words of sign-up lists, in English and Arabic. They are spelled as `toWords` returns them. */

import type { RosterSection } from '../schemas';
import { foldText } from '../../input/foldText';

/** `out` also covers "maybe": an undecided person has not asked for a place, or to wait for one. */
export type ListStatus = RosterSection | 'out';

function toWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Regular expression sources, for headings and for notes beside a name. */
export const STATUS_PHRASES: Record<ListStatus, string> = {
  out: [
    "outs?|not (?:playing|coming|available|sure|confirmed)|(?:can'?t|cannot|won'?t) (?:make it|come|play)",
    'cancel(?:l?ed|lations?)?|drop(?:ped|s)?(?: ?outs?)?|withdrawn|apologies|unavailable|injured|absent',
    'maybes?|tbc|tentative|unsure|unconfirmed',
    '(?:ال)?(?:معتذر|منسحب|غايب|محتمل|مصاب)(?:ه|ين|ون)?|(?:ال)?(?:اعتذار|اعتذارات|غياب)',
    'اعتذرت?|انسحبت?|خارج|ملغي|ربما|يمكن|احتمال|غير موكد',
  ].join('|'),
  standby: [
    'res|reserves?|stand ?bys?|wait(?:ing)? ?list(?:ed)?|waiting|wl|subs?|substitutes?|back ?ups?',
    'bench|queue|spares?|alternates?|next in line',
    '(?:ال)?(?:احتياط(?:ي|يه|يين|يون)?|انتظار|بدلاء|بديل)',
  ].join('|'),
  playing: [
    "players?|playing|in|who'?s in|confirmed|going|attending|line ?up|names|main",
    '(?:ال)?(?:لاعب|مشارك|موكد|اساسي)(?:ين|ون)?|(?:ال)?(?:حضور|اسماء|اساسيه)',
  ].join('|'),
};

/** Words that a heading may have around its phrase, as in "Reserve list". */
export const HEADING_FILLERS = toWordSet(`
  the on list players this week today tonight order so far below قايمه القايمه لسته`);

/** Words that end a name and begin a note about the player. */
export const NOTE_WORDS = toWordSet(`
  paid unpaid cash confirmed in out is late arriving bringing coming playing maybe tbc tentative
  reserve standby waiting waitlist sub backup cancelled canceled dropped injured not can't cant
  cannot won't if for instead replacing replaces only from until after at please pls sorry
  دفع دفعت مدفوع كاش موكد متاخر متاخره احتياط احتياطي انتظار اعتذر اعتذرت معتذر معتذره انسحب
  انسحبت ربما يمكن احتمال بدل بدلا مكان`);

/** Words of titles, empty slots and conversation. Those that are also common names are left out. */
export const CHAT_WORDS = toWordSet(`
  monday tuesday wednesday thursday friday saturday sunday tue tues wed thu thur thurs fri sat
  today tomorrow tonight morning evening night week weekly weekend time date am pm mins
  january february march july september october november december
  padel paddle game games match session americano mexicano tournament court courts club arena
  academy venue location level beginner beginners intermediate advanced mixed ladies social
  list name names player players spot spots slot slots place places free open empty available
  vacant full tbd tba none nobody x xx xxx aed dhs dirhams each per price cost pay payment booked
  booking balls bring need needs needed more left add join sign anyone everyone guys all hi hey
  hello thanks thank cheers please pls sorry yes no ok okay great good see i i'm i'll me we you
  your it it's this that there here the to of on be are who who's what let's message deleted
  omitted rules note update updated
  السبت الاحد الاثنين الثلاثاء الاربعاء الخميس الجمعه اليوم غدا بكره باجر الليله صباح مساء صباحا
  الساعه الوقت الموعد يوم بادل البادل مباراه تمرين جلسه ملعب الملعب ملاعب نادي النادي المكان
  الموقع قايمه القايمه التسجيل الحجز درهم السعر للشخص شاغر فاضي فارغ متاح ناقص باقي نحتاج مطلوب
  السلام عليكم مرحبا شكرا شباب يا الرجاء من في نعم لا تم تمام`);

export const GUEST_WORDS =
  'guests?|friends?|mate|partner|wife|husband|brother|sister|son|daughter|cousin|colleague|ضيوف|ضيف[ةه]?|صديق[ةه]?|مرافق';

/** Names that begin with the letter which, joined to any other name, means "and". */
export const NAMES_STARTING_WITH_WAW = toWordSet(`
  وليد وايل وسام وسيم وسيمه وفاء وفيق وفيقه وداد وديع وديعه وحيد وحيده وجدي وجدان وجيه وجيهه ورده
  ورود ويام ولاء وهبه وهبي وهيب وهيبه وهاب وضاح وضحي وضحه وصال وصفي وقاص وقار وافي واصل واصف واثق
  وادي والي وزير وزان وهدان وردي وليم وليام ويليام واكد وريكات`);

/** The folded words and numbers of `text`, without emoji or punctuation. */
export function toWords(text: string): string[] {
  return foldText(text).match(/\p{L}+(?:'\p{L}+)?|\d+/gu) ?? [];
}
