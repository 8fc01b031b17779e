import type { PhoneState, PromptKind } from '../simulator/phone-state';
import type { SimulatedPhone } from '../simulator/simulated-phone';
import { Button } from '../ui/controls';

interface PromptDefinition {
  question: string;
  /** The state change of each answer, by its label. */
  answers: Record<string, Partial<PhoneState>>;
}

const PROMPTS: Record<PromptKind, PromptDefinition> = {
  foregroundLocation: {
    question: 'Allow Boat Logging to use your location?',
    answers: {
      'Allow while using the app': { locationPermission: 'whileUsing', isLocationPrecise: true },
      'Approximate location only': { locationPermission: 'whileUsing', isLocationPrecise: false },
      "Don't allow": { locationPermission: 'denied' },
    },
  },
  backgroundLocation: {
    question: 'Allow Boat Logging to use your location in the background?',
    answers: {
      'Always allow': { locationPermission: 'always' },
      'Keep only while using': {},
    },
  },
  notifications: {
    question: 'Allow Boat Logging to send you notifications?',
    answers: {
      'Allow notifications': { notificationPermission: 'granted' },
      "Don't allow": { notificationPermission: 'denied' },
    },
  },
  camera: {
    question: 'Allow Boat Logging to use the camera?',
    answers: {
      'Allow camera': { cameraPermission: 'granted' },
      "Don't allow": { cameraPermission: 'denied' },
    },
  },
  library: {
    question: 'Allow Boat Logging to see your photos?',
    answers: {
      'Allow photos': { libraryPermission: 'granted' },
      "Don't allow": { libraryPermission: 'denied' },
    },
  },
};

export function PermissionPrompt({ phone, kind }: { phone: SimulatedPhone; kind: PromptKind }) {
  const { question, answers } = PROMPTS[kind];
  const submitAnswer = (change: Partial<PhoneState>) =>
    phone.store.setState(({ prompts }) => ({ ...change, prompts: prompts.slice(1) }));

  return (
    <div className="prompt-backdrop">
      <div className="prompt" role="alertdialog" aria-label={question}>
        <h2 className="heading">{question}</h2>
        {Object.entries(answers).map(([label, change]) => (
          <Button key={label} onClick={() => submitAnswer(change)}>
            {label}
          </Button>
        ))}
      </div>
    </div>
  );
}
