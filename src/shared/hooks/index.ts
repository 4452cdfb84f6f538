export {useAction, type Action} from './useAction';
export {useAnnouncement} from './useAnnouncement';
export {useDates} from './useDates';
export {useDiscardGuard} from './useDiscardGuard';
export {useServices} from './useServices';
