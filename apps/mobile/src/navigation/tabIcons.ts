import ChartColumn from 'lucide-react-native/icons/chart-column'
import CircleUser from 'lucide-react-native/icons/circle-user'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import FileCheck from 'lucide-react-native/icons/file-check'
import Flag from 'lucide-react-native/icons/flag'
import MapIcon from 'lucide-react-native/icons/map'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Search from 'lucide-react-native/icons/search'
import Truck from 'lucide-react-native/icons/truck'
import Wallet from 'lucide-react-native/icons/wallet'
import type { IconShape } from '../ui'
import type { TabName } from './routes'

export const TAB_ICONS: Record<TabName, IconShape> = {
  Home: MapIcon,
  Orders: ClipboardList,
  Work: Truck,
  Earnings: Wallet,
  Queue: FileCheck,
  Jobs: Truck,
  Reports: Flag,
  Search,
  Figures: ChartColumn,
  Log: ScrollText,
  Profile: CircleUser,
}
