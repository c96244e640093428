import { ITEM_KIND_RULES } from '../checklist/kinds';
import type { ChecklistItem, Hold, Language, ReportedNews } from '../model';
import { compose, term, type HistoryCode, type NoticeCode, type Params, type Reason } from './catalog';

/** @param decimal writes a decimal string as the reader's country does. */
export function sayAnswer(
  { kind, value, unit }: Pick<ChecklistItem, 'kind' | 'value' | 'unit'>,
  language: Language = 'en',
  decimal: (value: string) => string = String
): string {
  return value === null ? '—' : ITEM_KIND_RULES[kind].say(value, { unit, language, decimal });
}

export function sayNews(news: ReportedNews, language: Language = 'en'): string {
  const { kind, stage, reporter, answer, findings = [], reason } = news;
  const parts = [
    answer && `${answer.label}: ${sayAnswer(answer, language)}`,
    ...findings.map((finding) => [term('finding', finding.kind, language), finding.place].filter(Boolean).join(': ')),
    reason
  ];
  const what = parts.filter(Boolean).join('. ');
  const key = kind === 'damage' && !what ? 'damage_alone' : kind;
  return compose(`news.${key}`, { name: reporter, stage, what }, language);
}

export const sayHold = ({ reason, news }: Pick<Hold, 'reason' | 'news'>, language: Language = 'en') =>
  news ? sayNews(news, language) : reason;

/** The free text of a line of history or a notification. */
export const sayDetail = (line: { detail: string | null; news?: ReportedNews }, language: Language = 'en') =>
  line.news ? sayNews(line.news, language) : line.detail;

export const say = ({ code, params, news }: Reason, language: Language = 'en') =>
  compose(`refusal.${code}`, news ? { ...params, reason: sayNews(news, language) } : params, language);

export const sayHistory = ({ code, params }: { code: HistoryCode; params: Params }, language: Language = 'en') =>
  compose(`history.${code}`, params, language);

export const sayNotice = ({ code, params }: { code: NoticeCode; params: Params }, language: Language = 'en') =>
  compose(`notice.${code}`, params, language);
