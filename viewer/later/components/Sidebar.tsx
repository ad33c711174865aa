import { payableAccount } from '../../../domain/guest/payee';
import type { SharedList } from '../../../types/sharedList';
import type { PixAccount } from '../../../types/wishList';
import { PIX } from '../../icons';
import { Icon } from '../../shell';
import type { Sheets } from '../../useSheet';
import { forgettings } from '../stored';
import { useTexts } from '../texts';
import { useGuest } from '../useGuest';
import { GivingForm } from './GivingForm';
import { OpenInApp } from './OpenInApp';
import { CopyPix, Payee, RawPix } from './PixCode';

type Props = { list: SharedList; sheets: Sheets };

function ListMoney({ list, sheets }: Props) {
  const { t } = useTexts();
  const guest = useGuest(list, sheets);
  return (
    <>
      <p>{t.pix.premiumIntro}</p>
      <div className="card">
        <GivingForm key={forgettings()} guest={guest} sheets={sheets} />
      </div>
    </>
  );
}

/** The list's own Pix code. On a Premium list it has a backdrop, and takes any amount. */
function PixPanel({ account, ...props }: Props & { account: PixAccount }) {
  const { t } = useTexts();
  const { list } = props;
  return (
    <section
      tabIndex={-1}
      aria-label={t.byPix}
      className={list.premium ? 'pix backdrop' : 'pix card'}
    >
      <h2>
        <Icon path={PIX} />
        {t.byPix}
      </h2>
      {list.premium ? (
        <ListMoney {...props} />
      ) : (
        <>
          <Payee list={list} account={account} />
          <CopyPix account={account} prominent />
          <RawPix account={account} />
        </>
      )}
    </section>
  );
}

/** Beside or below the gifts. */
export function Sidebar(props: Props) {
  const { t } = useTexts();
  const account = payableAccount(props.list);
  return (
    <div className="stack">
      {account && <PixPanel account={account} {...props} />}
      <section className="card stack screen-only">
        <h2>{t.app.keep}</h2>
        <OpenInApp />
      </section>
      <button className="plain screen-only" onClick={() => print()}>
        {t.print}
      </button>
    </div>
  );
}
