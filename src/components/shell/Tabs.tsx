import { TabRouter, withLayoutContext } from "expo-router";
import { useNavigationBuilder } from "expo-router/react-navigation";
import { startTransition, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Preparing } from "@/src/hooks/useWatched";
import { OUT_OF_SIGHT } from "@/src/platform/outOfSight";
import { whenSettled } from "@/src/services/quiet";
import { TabBar } from "./TabBar";

/** Counts up to `last` and one beyond, a step whenever the app has nothing else to do. */
function useIdleCount(last: number) {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count > last) return;
    let wanted = true;
    void whenSettled().then(
      () => wanted && startTransition(() => setCount(count + 1)),
    );
    return () => void (wanted = false);
  }, [count, last]);
  return count;
}

/** The tab in sight, and the others drawn ahead of time, so that a change of tab only reveals one. */
function TabNavigator(props: { id?: string; children: ReactNode }) {
  "use no memo"; // `NavigationContent` must be rendered whenever its hook is.
  const { state, descriptors, navigation, NavigationContent } =
    useNavigationBuilder(TabRouter, props);
  // Compiled components keep the dates and amounts that they have formatted.
  const { language } = useTranslation().i18n;
  const prepared = useIdleCount(state.routes.length);
  const [visited, setVisited] = useState([state.index]);
  if (!visited.includes(state.index)) setVisited([...visited, state.index]);

  return (
    <NavigationContent>
      <View key={language} className="flex-1">
        {state.routes.map(({ key }, at) => {
          const hidden = at !== state.index;
          return at < prepared || visited.includes(at) ? (
            <View
              key={key}
              collapsable={false}
              aria-hidden={hidden}
              className="absolute inset-0"
              style={hidden && OUT_OF_SIGHT}
            >
              <Preparing value={at === prepared - 1}>
                {descriptors[key]?.render()}
              </Preparing>
            </View>
          ) : null;
        })}
      </View>
      <TabBar
        current={state.routeNames[state.index]}
        onChoose={navigation.navigate}
      />
    </NavigationContent>
  );
}

export const Tabs = withLayoutContext(TabNavigator);
