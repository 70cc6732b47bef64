import { findWallet } from '@safi/core/ledger';
import { screen } from '@testing-library/react-native';

import {
  CARD_RECORDS,
  DUE_NOTICE_RECORDS,
  NEW_CARD_RECORDS,
  UNKNOWN_KIND_RECORDS,
  UNKNOWN_KIND_WALLET_ID,
} from '~/dev/fixtures/cardRecords';
import { renderApp } from '~/test/components/renderApp';
import { fillField, pressControl, pressText } from '~/test/components/userActions';

const renderCard = (walletId: string, records = CARD_RECORDS) =>
  renderApp({ records, route: ['WalletDetail', { walletId }] });

describe("A card's page", () => {
  test('opens from its bill on Home', async () => {
    await renderApp({ records: DUE_NOTICE_RECORDS });

    await pressControl(/320\.96/);

    expect(screen.getByText(/December.*s bill/)).toBeOnTheScreen();
  });

  test('marks the bill as paid after a recorded payment', async () => {
    const { t } = await renderCard('due');

    await pressControl(t('cards.payment.record'));
    await pressControl(t('common.actions.save'));

    expect(screen.getByText(t('cards.bill.paid'))).toBeOnTheScreen();
  });

  test('shows the paid part after the minimum is paid', async () => {
    const { t } = await renderCard('due');

    await pressControl(t('cards.payment.record'));
    await pressText(t('cards.payment.minimum'));
    await pressControl(t('common.actions.save'));

    expect(screen.getByText(/320\.96.* of .*6,419\.25.* paid/)).toBeOnTheScreen();
  });

  test('asks for a debt that is unknown', async () => {
    const { t } = await renderCard('empty');

    expect(screen.getByText(t('cards.face.unknownDebt'))).toBeOnTheScreen();
    expect(screen.getByText(t('wallets.unknown.owedTitle'))).toBeOnTheScreen();
  });

  test('takes a typed limit and due day', async () => {
    const { t, getServerData } = await renderCard('empty');

    await pressControl(t('cards.cycle.add'));
    await fillField(t('wallets.limit.title'), '25000');
    await pressControl(/Due day/);
    await pressText(t('cards.cycle.day', { day: 4 }));
    await pressControl(t('common.actions.save'));

    expect(findWallet(await getServerData(), 'empty')).toMatchObject({
      dueDay: 4,
      creditLimits: [{ amountMinor: 25_000_00 }],
    });
  });
});

describe('A card of unknown kind', () => {
  test('asks for its limit once the user calls it a credit card', async () => {
    const { t } = await renderCard(UNKNOWN_KIND_WALLET_ID, UNKNOWN_KIND_RECORDS);

    await pressControl(t('cards.kind.credit'));

    expect(screen.getByText(t('wallets.unknown.limitTitle'))).toBeOnTheScreen();
  });

  test('is added from Review as the kind that the user chose', async () => {
    const { t, getServerData } = await renderApp({ records: NEW_CARD_RECORDS, route: 'ReviewInbox' });

    await pressControl(t('cards.kind.addCredit'));

    expect((await getServerData()).wallets).toContainEqual(
      expect.objectContaining({ last4: ['9185'], cardKind: 'credit' }),
    );
  });
});

describe("A lender's notice", () => {
  async function openAcceptedBill() {
    const { t } = await renderApp({ records: DUE_NOTICE_RECORDS, route: 'Bills' });
    await pressControl(t('cards.notice.accept'));
    await pressControl(/valU/i);
    return t;
  }

  test('becomes a bill that a recorded payment pays', async () => {
    const t = await openAcceptedBill();

    await pressControl(t('cards.payment.record'));
    await pressControl(t('common.actions.save'));

    expect(screen.getByText(t('cards.bill.paid'))).toBeOnTheScreen();
  });

  test('can be removed from the bills', async () => {
    const t = await openAcceptedBill();

    await pressControl(t('cards.notice.remove'));

    expect(screen.queryByText(/valU/i)).not.toBeOnTheScreen();
  });
});
