import type { ReactElement } from 'react';
import { AddFestivalScreen } from '../../screens/festivals/add/AddFestivalScreen';
import { AddSetScreen } from '../../screens/festivals/AddSetScreen';
import { EditFestivalScreen } from '../../screens/festivals/edit/EditFestivalScreen';
import { RemoveSetsScreen } from '../../screens/festivals/edit/RemoveSetsScreen';
import { FestivalTicketsScreen } from '../../screens/festivals/FestivalTicketsScreen';
import { FestivalScheduleScreen } from '../../screens/festivals/schedule/FestivalScheduleScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export function renderFestivalScreens(): ReactElement {
  return (
    <>
      <Stack.Screen
        name="FestivalSchedule"
        component={FestivalScheduleScreen}
        getId={({ params }) => params.editionId}
      />
      <Stack.Screen
        name="FestivalTickets"
        component={FestivalTicketsScreen}
        getId={({ params }) => params.editionId}
      />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="AddFestival" component={AddFestivalScreen} />
        <Stack.Screen name="AddSet" component={AddSetScreen} />
        <Stack.Screen name="EditFestival" component={EditFestivalScreen} />
        <Stack.Screen name="RemoveSets" component={RemoveSetsScreen} />
      </Stack.Group>
    </>
  );
}
