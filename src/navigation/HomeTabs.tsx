import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { GuidesScreen } from "@/components/guides/GuidesScreen";
import { LibraryScreen } from "@/components/library/LibraryScreen";
import { SavedScreen } from "@/components/saved/SavedScreen";
import { SearchScreen } from "@/components/search/SearchScreen";
import { StoriesScreen } from "@/components/stories/StoriesScreen";

import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Stories" component={StoriesScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Guides" component={GuidesScreen} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
    </Tabs.Navigator>
  );
}
