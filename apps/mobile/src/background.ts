// On the web a module runs when it is first used. These start or clean up something whichever screen is open.
import './features/chat/outbox'
import './features/notifications/Notifications'
import './features/places/localGeocoder'
import './features/tracking/backgroundTask'
import './features/uploads/downloads'
import './platform/push/push'
