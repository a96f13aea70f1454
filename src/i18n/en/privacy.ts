export const privacy = {
  title: 'Privacy and licences',
  topics: {
    storage: {
      title: 'Your data stays on this phone',
      text: 'Sinew has no account and no server. Workouts, injuries, health values and settings are stored in the app, which sends them nowhere. You can export them to a file at any time.',
    },
    health: {
      title: 'Health import',
      text: 'If you turn it on, Sinew reads weight, sleep, resting heart rate and heart rate variability from Health Connect, starting with the last 90 days. It charts them and uses sleep to adjust readiness. It never writes to Health Connect and never shares what it reads. Turning the import off keeps the values you already have.',
    },
    analytics: {
      title: 'Anonymous usage',
      text: 'Sinew notes when it opens, which screens you view and when you finish a workout, under a random identifier. It never notes weights, health values or anything you type. This version sends these notes nowhere. Turn off “Share anonymous usage” to erase them and the identifier.',
    },
    backups: {
      title: 'Phone backups',
      text: 'On Android, Sinew is left out of Google backups. On iPhone, its data is part of your iCloud or computer backup, which you control in the system settings.',
    },
    deletion: {
      title: 'Deleting your data',
      text: '“Delete all data” on the Me tab removes everything that Sinew stores. Files that you exported and earlier phone backups are not affected.',
    },
    advice: {
      title: 'Not medical advice',
      text: 'Readiness is an estimate. Muscle scores and injury cautions were labelled by an AI model and have not been clinically reviewed. Stop if something hurts.',
    },
  },
  licences: 'Licences',
  licenceTexts: 'Licence texts',
  licenceTextsSummary: 'The full notices for the typeface, icons and open-source libraries',
  otherPackages_one: 'also covers {{count}} other package',
  otherPackages_other: 'also covers {{count}} other packages',
  credits: {
    figure: {
      title: 'MakeHuman',
      text: 'The 3D body and exercise figure derive from data by the MakeHuman contributors: a 2016 export under AGPLv3-derived terms. MakeHuman has since released its assets under CC0 1.0.',
    },
    bodyMap: {
      title: 'react-native-body-highlighter',
      text: 'The 2D body map and its outline. © 2022 ELABBASSI Hicham. MIT License.',
    },
    typeface: {
      title: 'Inter',
      text: 'The typeface. © 2020 The Inter Project Authors. SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Lucide',
      text: 'The icons. © 2026 Lucide Icons and Contributors, ISC License. Some derive from Feather, © 2013-present Cole Bemis, MIT License.',
    },
  },
} as const;
