import { Anchors } from '@/components/navigation/anchors';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Twenty rows, which are 150 high on a phone and 60 on a tablet. */
function checklist() {
  const anchors = new Anchors();
  const screen = { width: 360, top: 0 };
  const scroll = (top) => anchors.noteView({ top: (screen.top = top), height: 600 });
  anchors.content = { measure: (report) => report(0, 0, screen.width) };
  anchors.scrollTo = scroll;
  for (let row = 0; row < 20; row++)
    anchors.set(`row${row}`, { measureLayout: (_in, report) => report(0, row * (screen.width > 660 ? 60 : 150)) });
  anchors.noteLayout(screen.width);
  const rotate = (width) => {
    jest.runAllTimers();
    screen.width = width;
    // A browser moves the offset by itself, and on a busy device says so long before it reports the new width.
    scroll(screen.top / 2);
    jest.runAllTimers();
    anchors.noteLayout(width);
    return screen.top;
  };
  return { anchors, scroll, rotate };
}

it('keeps the same row at the top through a rotation and back', () => {
  const { scroll, rotate } = checklist();
  scroll(1450);
  expect([rotate(900), rotate(360)]).toEqual([600, 1500]);
});

it('leaves a screen that is at its top there', () => {
  const { scroll, rotate } = checklist();
  scroll(1450);
  jest.runAllTimers();
  scroll(0);
  expect(rotate(900)).toBe(0);
});

it('keeps a row that it jumped to through a rotation, without measuring the others', () => {
  const { anchors, rotate } = checklist();
  const other = { measureLayout: jest.fn() };
  anchors.set('other', other);
  anchors.moveTo('row12');
  expect(rotate(900)).toBe(720);
  expect(other.measureLayout).not.toHaveBeenCalled();
});

it('follows a person who scrolls away from a row that it jumped to', () => {
  const { anchors, scroll, rotate } = checklist();
  anchors.moveTo('row12');
  scroll(1450);
  expect(rotate(900)).toBe(600);
});
