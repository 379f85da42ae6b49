// On the web a module runs only when first used. These must run at start, whichever screen opens.
import './text/setUpText'
import '../features/job/chat/outbox'
import '../features/job/proof/proofOutbox'
import '../features/account/notifications/Notifications'
import '../features/shared/places/localGeocoder'
import '../features/provider/positionReporting/backgroundTask'
import '../features/shared/uploads/attachments'
import '../features/shared/uploads/downloads'
import '../platform/push/push'
import { upgradeCopies } from '../data/upgradeCopies'

upgradeCopies()
