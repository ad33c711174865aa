const PATHS = {
  gift: 'M3 8h18v4H3zM5 12v9h14v-9M12 8v13M12 8C11 2 6 2 6 5.5 6 8 10 8 12 8s6 0 6-2.5C18 2 13 2 12 8',
  copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
  check: 'M5 13l4 4L19 7',
  close: 'M6 6l12 12M18 6 6 18',

  search: 'M4 11a7 7 0 1 0 14 0 7 7 0 0 0-14 0m12 5 4 4',

  alert: 'M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0m9-4v5m0 3v.1',
  pix: 'M12 2 22 12 12 22 2 12zM6 8h2l4 4 4-4h2M6 16h2l4-4 4 4h2',
};

export function Icon({ name }: { name: keyof typeof PATHS }) {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={PATHS[name]} />
    </svg>
  );
}
