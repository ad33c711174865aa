import type { ComponentChildren } from 'preact';
import { daysBetween, toCalendarDate } from '../../domain/calendar';
import type { SharedList } from '../../types/sharedList';
import { useTexts } from '../texts';

function Countdown({ to }: { to: string }) {
  const { t, date } = useTexts();
  const days = daysBetween(toCalendarDate(new Date()), to);
  return (
    <p className="countdown">
      {days >= 0 && <b>{days || t.today}</b>}
      <span>
        {days > 0 && <span> {t.daysToGo(days)} </span>}
        <time dateTime={to}>{date(to)}</time>
      </span>
    </p>
  );
}

function Presents() {
  return (
    <svg className="presents" viewBox="0 0 260 170" aria-hidden="true">
      <path d="M128 82h96v88h-96zM121 62h110v20H121zM169 62v108m14 0V62m-7 0c-8-40-44-40-40-16 2 14 24 16 40 16s38-2 40-16c4-24-32-24-40 16M48 124h68v46H48zM43 110h78v14H43zM82 170v-60c-5-26-28-26-26-10 2 9 16 10 26 10s24-1 26-10c2-16-21-16-26 10M82 40v16m-8-8h16M238 14v12m-6-6h12M22 84v10m-5-5h10M120 14h.1M248 110h.1M44 52h.1" />
    </svg>
  );
}

export function Hero({ list, children }: { list: SharedList; children: ComponentChildren }) {
  const { t } = useTexts();
  return (
    <header className="hero">
      <div className="page">
        <Presents />
        <p className="eyebrow">
          {t.occasions[list.occasion]}
          {list.ownerName && ` · ${t.listOf(list.ownerName)}`}
        </p>
        <h1>{list.name}</h1>
        {list.description && <p className="typed">{list.description}</p>}
        {list.eventDate && <Countdown to={list.eventDate} />}
        {children}
      </div>
    </header>
  );
}
