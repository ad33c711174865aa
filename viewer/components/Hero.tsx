import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { daysBetween, toCalendarDate } from '../../domain/calendar';
import { ART_STYLE, OCCASION_ART } from '../../theme/occasionArt';
import type { SharedList } from '../../types/sharedList';
import { usePageTexts } from '../texts';

const MIN_TEXT_WIDTH = 320;
const MAX_TEXT_WIDTH = 704;
const PIXELS_PER_LETTER = 7;
const FOLDED_LINES = 3;

/** Surely more than a folded description shows. Measuring would delay the gifts. */
function isTooLong(text: string) {
  if (text.split('\n').length > FOLDED_LINES) return true;
  const width = (text.length * PIXELS_PER_LETTER) / FOLDED_LINES;
  // Reading `innerWidth` forces a layout, so it comes last.
  return width > MIN_TEXT_WIDTH && width > Math.min(innerWidth, MAX_TEXT_WIDTH);
}

function Countdown({ to }: { to: string }) {
  const { t, date } = usePageTexts();
  const days = daysBetween(toCalendarDate(new Date()), to);
  return (
    <p className="countdown">
      {days >= 0 && <b>{t.daysToGo(days)} </b>}
      <time dateTime={to}>{date(to)}</time>
    </p>
  );
}

function Description({ text }: { text: string }) {
  const { t } = usePageTexts();
  const [isOpen, setIsOpen] = useState(false);
  const isLong = isTooLong(text);
  return (
    <div className="description">
      <p className={isLong && !isOpen ? 'typed folded' : 'typed'}>{text}</p>
      {isLong && (
        <button
          className="plain screen-only"
          aria-expanded={isOpen}
          onClick={() => setIsOpen(!isOpen)}
        >
          {isOpen ? t.readLess : t.readMore}
        </button>
      )}
    </div>
  );
}

export function Hero({ list, children }: { list: SharedList; children: ComponentChildren }) {
  const { t } = usePageTexts();
  const { wash, line } = OCCASION_ART[list.occasion];
  return (
    <header className="hero">
      <div className="page">
        <svg className="art" viewBox={ART_STYLE.viewBox} aria-hidden="true">
          <path d={wash} opacity={ART_STYLE.washOpacity} stroke="none" />
          <path d={line} fill="none" style={{ strokeWidth: ART_STYLE.strokeWidth }} />
        </svg>
        <p className="eyebrow">
          {t.occasions[list.occasion]}
          {list.ownerName && ` · ${t.listOf(list.ownerName)}`}
        </p>
        <h1>{list.name}</h1>
        {list.eventDate && <Countdown to={list.eventDate} />}
        {list.description && <Description text={list.description} />}
        {children}
      </div>
    </header>
  );
}
