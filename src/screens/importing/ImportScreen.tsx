import { usePreventRemove } from '@react-navigation/native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PreviewStep } from './preview/PreviewStep';
import { ColumnsStep } from './steps/ColumnsStep';
import { PickStep } from './steps/PickStep';
import { ProgressStep } from './steps/ProgressStep';
import { QuestionsStep } from './steps/QuestionsStep';
import { RefusalStep } from './steps/RefusalStep';
import { ResultStep } from './steps/ResultStep';
import { VehicleDetailsStep } from './steps/VehicleDetailsStep';
import { VehiclesStep } from './steps/VehiclesStep';
import { useImportFlow } from './useImportFlow';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function ImportScreen() {
  const navigation = useAppNavigation();
  const flow = useImportFlow();
  const { step, progress } = flow;
  // Android's back button and the dismiss gesture go back one step. A notification still navigates.
  usePreventRemove(flow.canGoBack, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) flow.goBack();
    else navigation.dispatch(action);
  });

  if (progress) return <ProgressStep progress={progress} flow={flow} />;
  switch (step.name) {
    case 'pick':
      return <PickStep flow={flow} />;
    case 'refusal':
      return <RefusalStep step={step} flow={flow} />;
    case 'columns':
      return <ColumnsStep step={step} flow={flow} />;
    case 'questions':
      return <QuestionsStep step={step} flow={flow} />;
    case 'vehicles':
      return <VehiclesStep step={step} flow={flow} />;
    case 'vehicleDetails':
      return <VehicleDetailsStep step={step} flow={flow} />;
    case 'preview':
      return <PreviewStep step={step} flow={flow} />;
    case 'result':
      return <ResultStep step={step} flow={flow} />;
  }
}
