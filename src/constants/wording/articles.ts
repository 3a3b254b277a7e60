export const ARTICLES = {
  Privacy: {
    title: 'Privacy',
    sections: [
      {
        icon: 'phone-portrait',
        title: 'What stays on the phone',
        paragraphs: [
          'Your nights, diary, pulse readings, settings and song. Lullwake has no ads and no analytics.',
          'Your phone’s own backup may include them, as it does for other apps.'
        ]
      },
      {
        icon: 'eye-off',
        title: 'What is never kept',
        paragraphs: [
          'Sound: it is analysed as it arrives. Only a level and a snore count remain for each 30 seconds.',
          'Pictures: each camera frame becomes one average colour and is dropped.'
        ]
      },
      {
        icon: 'cloud-upload',
        title: 'What leaves, if you ask',
        paragraphs: [
          'Signing in sends your e-mail and password to Google Firebase.',
          'Backup now copies your nights, diary, readings and settings to your account there.',
          'Health sync writes sleep stages and pulse readings to your health app. Lullwake reads nothing from it.',
          'Feedback mails us the text you wrote. Exports go only where you send them.'
        ]
      },
      {
        icon: 'trash',
        title: 'Deleting',
        paragraphs: [
          'In Settings you can delete everything on the phone, your cloud backup and your account, free of charge.'
        ]
      }
    ]
  },
  Method: {
    title: 'How it measures',
    sections: [
      {
        icon: 'moon',
        title: 'Stages',
        paragraphs: [
          'The phone feels the mattress move. Lullwake estimates each 30 seconds from how much you moved and where that falls in your sleep cycles.',
          'Movement tells sleep from waking fairly well, and one stage from another only roughly. Lying still awake looks like sleep, and a partner or a pet adds movement.',
          'The method was checked against a sleep lab on wrist recordings, not on a mattress.'
        ]
      },
      {
        icon: 'ribbon',
        title: 'Score',
        paragraphs: [
          'Eight hours asleep earn 40 points. Deep and REM sleep earn 30 when they make up 45% of it, and more above that. Staying asleep earns 20, and falling asleep within 20 minutes 10.',
          'A night needs an hour of tracking, and 70% of its length, to get a score.'
        ]
      },
      {
        icon: 'heart',
        title: 'Pulse',
        paragraphs: [
          'Each heartbeat darkens your lit fingertip a little. Lullwake times those beats for 20 seconds, and gives no number when they are unclear.',
          'Cold hands, pressure and movement disturb it. It cannot detect heart conditions.'
        ]
      },
      {
        icon: 'medkit',
        title: 'An estimate, not a diagnosis',
        paragraphs: [
          'If you are often tired, snore heavily or worry about your heart, talk to a doctor. The exported sleep diary can help.'
        ]
      }
    ]
  }
} as const
