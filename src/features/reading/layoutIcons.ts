import GalleryVertical from "lucide-react-native/icons/gallery-vertical";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import List from "lucide-react-native/icons/list";
import Newspaper from "lucide-react-native/icons/newspaper";

export const LAYOUT_ICONS = {
  paper: Newspaper,
  magazine: GalleryVertical,
  grid: LayoutGrid,
  list: List,
};
