export { OnlineSourcesScreen as default } from '@features/online/OnlineSourcesScreen';
