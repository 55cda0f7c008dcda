// Each line of a `body` is a paragraph. The retention periods restate constants of the server.
export default {
  privacy: {
    headline: 'Only what it takes to get you dancing',
    introduction:
      "Korak has no ads, trackers or cookies, and we don't sell your data. You can browse without an account.",
    account: {
      title: 'Your account',
      body: `We store your e-mail address, name, language and notification settings, what you follow and block, your inbox and your private calendar link. We need them to provide the service you signed up for, and keep them until you delete the account.
A sign-in lasts 180 days, or until you sign out.`,
    },
    registrations: {
      title: 'Your registrations',
      body: `A registration holds the name you enter, your partner's name, your dance role, and when you consented, were confirmed and checked in. It stays until you delete the account, also after you cancel it.
With your consent, the event's organizers and listed teachers see these details and can export them. They never see your e-mail address.`,
    },
    publishing: {
      title: 'What you publish',
      body: `Profiles, published events and their photos are public, also to search engines. We remove the location and other hidden data from every photo, and delete an unused photo within about a day.
A school's admins see the addresses invited to its team. An invitation stays until an admin removes it.`,
    },
    location: {
      title: 'Location and searches',
      body: `We ask for your location only when you choose to use it. For a search it's rounded to about 100 metres, and our server saves neither it nor what you search for. A pin you add to an event or profile is exact and public.
Organizers see how often an event was viewed each day, never by whom.`,
    },
    device: {
      title: 'On your device',
      body: `The app remembers your sign-in, account details, language and search area. For use offline it also saves your events and the last 50 events and profiles you opened.
Signing out removes the sign-in, the account details and these saved pages.`,
    },
    security: {
      title: 'Keeping Korak safe',
      body: `A sign-in code works for 10 minutes. To limit abuse we keep the e-mail and IP address that asked for it for about a day. Our request logs hold no names, addresses or locations.
When you report something, we see the report and your e-mail address. Whoever you report sees neither.`,
    },
    providers: {
      title: 'Who else handles it',
      body: `The providers that host our server, store photos and deliver our e-mail process data for us. Notifications come straight from our server.
If you open a map, share a link or subscribe to a calendar, that other app's own rules apply.`,
    },
    deletion: {
      title: 'When you delete your account',
      body: `Your account, registrations, follows, inbox and teacher profiles are deleted at once, and are gone from our daily backups after 7 days.
Schools, events you published, messages you sent to attendees and reports stay, with no link to your account.`,
    },
    rights: {
      title: 'Your rights',
      body: `In Profile you can correct your name, download your data and delete your account. For anything else, such as withdrawing consent or objecting to a use of your data, write to us.
You can also complain to your data protection authority. In Slovenia that is the Information Commissioner.`,
    },
  },
  terms: {
    headline: 'The rules of our dance floor',
    introduction:
      'By using Korak you agree to these terms with its operator, who is named at the end of this page.',
    service: {
      title: 'What Korak is',
      body: `Korak is a free service for finding, publishing and registering for dance events. Organizers run their own events and are responsible for them and for what they publish.
We take no payments. Prices and refunds are between you and the organizer.`,
    },
    account: {
      title: 'Your account',
      body: `Use an e-mail address that is yours, and keep sign-in codes to yourself. If you're under 16, ask a parent or guardian to register for you.
You can delete your account at any time.`,
    },
    registering: {
      title: 'When you register',
      body: `One registration is one place, so your partner registers too. A place on the waitlist isn't a confirmed place. If you can't come, cancel so that someone else can.
An organizer can change or cancel an event, or cancel a registration.`,
    },
    publishing: {
      title: 'When you publish',
      body: `Publish only real events and profiles you're entitled to represent, and keep them up to date. Use attendees' details only to run the event.
Your text and photos stay yours. You confirm that you may use them, and allow us to store, resize and show them on Korak and in links to it.`,
    },
    prohibited: {
      title: "What isn't allowed",
      body: `We don't tolerate harassment, hate, threats, sexually explicit or illegal content, scams, spam, pretending to be someone else, or interfering with the service.`,
    },
    moderation: {
      title: 'Reporting and blocking',
      body: `You can report any event or profile, and block any profile, from the menu at the top of its page.
We review reports, and may hide content or suspend an account that breaks these terms. If you think we got it wrong, write to us.`,
    },
    availability: {
      title: 'Availability and changes',
      body: `We can't promise that Korak is always available or that every notification arrives in time, so check the event before you set off.
If these terms change, the new ones appear here. Nothing in them limits your rights under the law.`,
    },
  },
  credits: {
    headline: 'Made with open work',
    introduction: 'Thank you to the people who share what Korak is built on.',
    places:
      'Cities, coordinates and time zones come from GeoNames. We use a selection of its data.',
    font: 'The typeface. Copyright 2020 The Plus Jakarta Sans Project Authors.',
    icons: 'The icons, by the Pictogrammers group.',
    website: 'Website',
    websiteLabel: 'Website: {{name}}',
  },
  operator: {
    title: 'Who runs Korak',
    failed: "The contact details didn't load.",
  },
  deleteAccount: 'Delete account',
};
