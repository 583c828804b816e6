export interface LegalDocument {
  summary: string;
  sections: { title: string; paragraphs: string[] }[];
}

export const privacyNotice: LegalDocument = {
  summary:
    'Your profile is private until your family chooses to share it. We show no ads and never sell your information.',
  sections: [
    {
      title: 'What we keep',
      paragraphs: [
        'Your email, name, role and time zone. For a student, we also keep a birth date and whatever you add: profile details, media, tasks, applications and messages.',
        'For a recruiter or program leader, we keep your organization, title and staff page. We remove location tags and file names from everything you upload.',
      ],
    },
    {
      title: 'Who can see a profile',
      paragraphs: [
        'Private: the student and linked parents. A program you have joined sees only the name.',
        'Program only: verified leaders of programs you have joined also see the profile and which tasks are done. They never see notes, applications or messages.',
        'Verified recruiters: recruiters we have reviewed can also find the profile. They never see an email, a birth date or parent details.',
        'Anyone who has a profile link that you created can open it until it expires or you turn it off.',
      ],
    },
    {
      title: 'Messages',
      paragraphs: [
        'A recruiter can write only after you accept their request. Linked parents can read every conversation until the student turns 18. Our reviewers see a profile or message only when someone reports it.',
      ],
    },
    {
      title: 'Students under 13',
      paragraphs: [
        'We collect nothing beyond sign-up until a parent or guardian links to the profile. Only that parent can share the profile, join a program or answer a recruiter. If no parent links within 14 days, we delete the account.',
      ],
    },
    {
      title: 'Your choices',
      paragraphs: [
        'In Settings you can change who sees a profile, turn off notifications, export your data or delete your account.',
        'Deleting hides your account at once and removes your name and words from conversations. Your media and personal details are erased within 30 days.',
        'For safety, the text of a report is kept for one year, and messages that a deleted recruiter or leader sent to a minor are kept for 90 days. Only our reviewers can see them.',
      ],
    },
    {
      title: 'Security',
      paragraphs: [
        'Everything between your phone and Marquee is encrypted. Signing out removes your data from this phone.',
      ],
    },
  ],
};

export const termsOfUse: LegalDocument = {
  summary: 'Be honest, share only what is yours to share, and help keep students safe.',
  sections: [
    {
      title: 'Your account',
      paragraphs: [
        'Use your real name and an email that you control, and never share a sign-in code. A student under 13 needs a parent or guardian to manage the profile.',
      ],
    },
    {
      title: 'What you share',
      paragraphs: [
        'Your work stays yours. You allow Marquee to store it and show it to the people you choose.',
        'Keep stats, grades and credits truthful. Leave phone numbers and home addresses out of bios, videos and documents.',
      ],
    },
    {
      title: 'Recruiters and program leaders',
      paragraphs: [
        'Use student information only to recruit, cast or guide those students. Don’t copy it in bulk, sell it or pass it on.',
        'Contact students only through requests, never ask a family for money, and follow the contact rules of your own association.',
      ],
    },
    {
      title: 'Safety',
      paragraphs: [
        'Harassment, sexual content, impersonation and scams are not allowed. We may remove content or suspend an account that breaks these terms.',
      ],
    },
    {
      title: 'No guarantees',
      paragraphs: [
        'The tracker offers general guidance. It doesn’t decide eligibility or promise an offer, so confirm every deadline with the official source.',
      ],
    },
    {
      title: 'Leaving',
      paragraphs: ['You can export your data or delete your account in Settings at any time.'],
    },
  ],
};
