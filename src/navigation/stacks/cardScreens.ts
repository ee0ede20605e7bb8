import { AdminCardsScreen } from '../../screens/card/AdminCardsScreen';
import { CardHolderScreen } from '../../screens/card/CardHolderScreen';
import { CardScreen } from '../../screens/card/CardScreen';
import { PayCodeScreen } from '../../screens/card/PayCodeScreen';
import type { NotificationTargets, ScreenTarget } from '../types';

export const cardScreens = {
  Card: CardScreen,
  PayCode: PayCodeScreen,
  AdminCards: AdminCardsScreen,
  CardHolder: CardHolderScreen,
};

const getCardTarget = (): ScreenTarget => ({ name: 'Card' });

export const cardNotificationTargets: NotificationTargets = {
  cardLowBalance: getCardTarget,
  cardToppedUp: getCardTarget,
  cardTopUpReversed: getCardTarget,
  cardRefunded: getCardTarget,
  cardReplaced: getCardTarget,
  cardUseBlocked: getCardTarget,
};
