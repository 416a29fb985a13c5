export { StaffScreen as default } from '@features/organisation/StaffScreen';
