export const MOODS = [1, 2, 3, 4, 5] as const
export const TAGS = ['caffeine', 'alcohol', 'stress', 'exercise'] as const
export const NOTE_MAX_LENGTH = 500

export type Mood = (typeof MOODS)[number]
export type Tag = (typeof TAGS)[number]

export interface Diary {
  mood: Mood | null
  tags: Tag[]
  note: string
}
