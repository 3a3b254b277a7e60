export const DIARY_TEXT = {
  morningTitle: 'How do you feel?',
  editTitle: 'Edit diary',
  mood: 'Mood',
  moods: {1: 'Awful', 2: 'Poor', 3: 'Okay', 4: 'Good', 5: 'Great'},
  noMood: 'Tap a face',
  tagsTitle: 'Yesterday',
  tags: {caffeine: 'Caffeine', alcohol: 'Alcohol', stress: 'Stress', exercise: 'Exercise'},
  note: 'Diary',
  notePrompt: 'Dreams, noises, anything to remember',
  measurePulse: 'Measure pulse now',
  empty: 'No note or tags.',
  skip: 'Skip',
  unsaved: 'Your answers are not saved yet. Free some storage: Lullwake keeps trying.'
}
