import { isNotApplicable, type AnsweredQuestion } from '../checklist/judge';
import { ITEM_KIND_RULES, type AnswerLine, type Question } from '../checklist/kinds';
import type { Hold, Language, ReportedNews } from '../model';
import { compose, term, termOrKey, type HistoryCode, type NoticeCode, type Params, type Reason } from './catalog';

/** Writes a decimal string as the reader's country does. */
type Decimal = (value: string) => string;

export function sayAnswerLines(
  item: AnsweredQuestion,
  language: Language = 'en',
  decimal: Decimal = String
): AnswerLine[] {
  if (item.value === null) return [{ text: '—' }];
  if (isNotApplicable(item)) return [{ text: term('answer', 'not_applicable', language) }];
  return ITEM_KIND_RULES[item.kind].say(item.value, item, { language, decimal });
}

export const sayAnswer = (item: AnsweredQuestion, language?: Language, decimal?: Decimal) =>
  sayAnswerLines(item, language, decimal)
    .map(({ text }) => text)
    .join('; ');

/** What passes, such as "3.2 – 3.8 in WC" or "at least 5 min". Null where the item sets no limit. */
export const sayLimits = (item: Question, language: Language = 'en', decimal: Decimal = String) =>
  ITEM_KIND_RULES[item.kind].sayLimits(item, { language, decimal });

/** The first thing that a reader of a damage report must know. */
function headlineOf({ refused, wrongSerial, mismatch, report = 'arrival', findings = [] }: ReportedNews) {
  if (refused) return 'refused';
  if (wrongSerial) return 'wrong_oven';
  if (mismatch) return 'mismatch';
  const isOnlyShort = findings.length > 0 && findings.every(({ kind }) => kind === 'short');
  return isOnlyShort && report === 'arrival' ? 'short' : report;
}

export function sayNews(news: ReportedNews, language: Language = 'en'): string {
  const { kind, stage, reporter, answer, findings = [], checks = [], wrongSerial, reason } = news;
  const parts = [
    kind === 'damage' && compose(`news.damage.${headlineOf(news)}`, {}, language),
    wrongSerial && compose('news.label', { scanned: wrongSerial }, language),
    answer && `${answer.label}: ${sayAnswer(answer, language)}`,
    ...findings.map((finding) => [term('finding', finding.kind, language), finding.place].filter(Boolean).join(': ')),
    ...checks.map((label) => compose('news.check', { label }, language)),
    reason
  ];
  const what = parts.filter(Boolean).join('. ');
  return kind === 'damage' ? what : compose(`news.${kind}`, { name: reporter, stage, what }, language);
}

export const sayHold = ({ reason, news }: Pick<Hold, 'reason' | 'news'>, language: Language = 'en') =>
  news ? sayNews(news, language) : reason;

/** The free text of a line of history or a notification. */
export const sayDetail = (line: { detail: string | null; news?: ReportedNews }, language: Language = 'en') =>
  line.news ? sayNews(line.news, language) : line.detail;

export const say = ({ code, params, news }: Reason, language: Language = 'en') =>
  compose(`refusal.${code}`, news ? { ...params, reason: sayNews(news, language) } : params, language);

export function sayHistory({ code, params }: { code: HistoryCode; params: Params }, language: Language = 'en'): string {
  const earlier: Params = code === 'answer_changed' ? { from: termOrKey('answer', String(params.from), language) } : {};
  return compose(`history.${code}`, { ...params, ...earlier }, language);
}

export const sayNotice = ({ code, params }: { code: NoticeCode; params: Params }, language: Language = 'en') =>
  compose(`notice.${code}`, params, language);
