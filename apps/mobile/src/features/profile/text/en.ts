export const en = {
  title: 'Profile',
  edit: 'Edit name and photo',
  name: 'Your name',
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  role: 'Use the app as',
  work: 'Your work',
  vehicle: 'Vehicle and documents',
  jobs: 'Job history',
  notifications: {
    title: 'Notifications',
    newOrders: 'New orders nearby',
    offers: 'Offers',
    statuses: 'Order progress',
    chat: 'Chat messages',
  },
  account: 'Account',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Drafts and unsent messages are removed from this device. Your orders stay in your account.',
  },
  delete: {
    action: 'Delete my account and data',
    title: 'Delete your account?',
    message:
      'Your account is hidden at once and your data is erased within 30 days. This cannot be undone: signing in again starts an empty account.',
    confirm: 'Delete for good',
    done: 'Your account was deleted',
    blocked: 'The account cannot be deleted yet',
  },
} as const
