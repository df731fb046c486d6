export { useAccount } from './account';
export { describeFailure, useCommand, useShowFailure } from './failure';
export { useLanguage, type Wording } from './language';
export { useLeaveGuard } from './leave-guard';
export { useNowMs } from './now';
export { usePdf, valueOf } from './online';
export { useClient, useLive, usePlatform } from './services';
export { useToday, type Today } from './today';
export { useToggled } from './toggled';
