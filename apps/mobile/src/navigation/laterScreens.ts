// The screens that the bill list can do without, and with them the forms, camera and QR code.
// They share one chunk, because Metro moves whatever two chunks share into the first load.
export { SettingsScreen } from '@/screens/account/SettingsScreen';
export { BillLiveScreen } from '@/screens/bill/BillLiveScreen';
export { BreakdownScreen } from '@/screens/bill/BreakdownScreen';
export { ShareScreen } from '@/screens/bill/ShareScreen';
export { EditItemsScreen } from '@/screens/editor/EditItemsScreen';
export { NewBillScreen } from '@/screens/editor/NewBillScreen';
export { ScanScreen } from '@/screens/scan/ScanScreen';
export { sendWaitingDrafts } from '@/hooks/editor/sendWaitingDrafts';
