import type { Survey } from '../../protocol/backend';

const DAY_MS = 24 * 60 * 60 * 1000;

export function createSampleSurveys(now: number): Survey[] {
  const getClosingTime = (dayCount: number): string =>
    new Date(now + dayCount * DAY_MS).toISOString();
  return [
    {
      id: 'ring-road-lanes',
      title: 'New cycle lanes on the Leipzig ring road',
      closesAt: getClosingTime(21),
      questions: [
        {
          id: 'safety',
          text: 'How safe do you feel in the new lanes?',
          kind: 'single',
          options: ['Very safe', 'Fairly safe', 'Fairly unsafe', 'Very unsafe'],
        },
        {
          id: 'problems',
          text: 'What have you run into there in the last month?',
          kind: 'multi',
          options: [
            'Cars passing too close',
            'Vehicles parked in the lane',
            'Drivers turning across my path',
            'Long waits at traffic lights',
          ],
        },
        {
          id: 'first-change',
          text: 'What should the city change first?',
          kind: 'text',
          options: [],
        },
      ],
    },
    {
      id: 'cycling-after-dark',
      title: 'Cycling after dark',
      closesAt: getClosingTime(60),
      questions: [
        {
          id: 'frequency',
          text: 'How often do you cycle after dark?',
          kind: 'single',
          options: ['Most days', 'About once a week', 'Less often', 'Never'],
        },
        {
          id: 'improvements',
          text: 'What would make you ride more often in the dark?',
          kind: 'multi',
          options: [
            'Lighting on park and river paths',
            'Kerbs between the lane and traffic',
            'Reflective road markings',
            'A 30 km/h limit on main roads',
          ],
        },
        {
          id: 'avoided-street',
          text: 'Is there a street that you avoid at night, and why?',
          kind: 'text',
          options: [],
        },
      ],
    },
  ];
}
