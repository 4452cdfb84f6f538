export {useAction, type Action} from './useAction';
export {useAnnouncement} from './useAnnouncement';
export {useConfirmedAction} from './useConfirmedAction';
export {useDates} from './useDates';
export {useDiscardGuard} from './useDiscardGuard';
export {useHousehold, type MyHousehold} from './useHousehold';
export {useNow} from './useNow';
export {useRegion} from './useRegion';
export {useServices} from './useServices';
