import { en as refusalsInEnglish } from '../../../packages/domain/src/messages/en';
import { es as refusalsInSpanish } from '../../../packages/domain/src/messages/es';
import { parseServer } from '@/components/auth/server-address';
import { en } from '@/locales/en';
import { es } from '@/locales/es';

const placeholders = (words) =>
  typeof words === 'string'
    ? (words.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(words).map(([key, inner]) => [key, placeholders(inner)]));

it('has the same placeholders in Spanish as in English', () => {
  expect(placeholders([es, refusalsInSpanish])).toEqual(placeholders([en, refusalsInEnglish]));
});

it.each([
  [' Ovens.Example.com ', 'https://ovens.example.com'],
  ['HTTPS://ovens.example.com:443/app/', 'https://ovens.example.com'],
  ['http://localhost:8000/', 'http://localhost:8000'],
  ['ovens example', undefined],
  ['ftp://ovens.example.com', undefined]
])('reads the server address %j as %s', (typed, origin) => expect(parseServer(typed).value).toBe(origin));
