# Guided prompts by track and section. Each discipline supplies the examples, and the Media
# section's headline and first tips.
athlete:
  basics:
    headline: Help the right coach find you
    tips:
      - Coaches filter by position, class and state, so fill in all three.
      - List the position you play best first, then any you'd happily play in college.
      - Use the name that appears on your team's roster.
  academics:
    headline: Grades open doors
    tips:
      - Coaches check your GPA early. Copy it from your latest transcript.
      - Choose the 5.0 scale only if your school reports a weighted GPA.
      - The NCAA doesn't require the SAT or ACT, but some colleges and scholarships do.
      - Eligibility uses your core courses, so ask your counselor which ones count.
  stats:
    headline: Lead with two or three numbers
    tips:
      - Feature the numbers a coach reads first for your position.
      - Add each season separately so your progress shows.
      - Use results that a coach could check, and say how times were measured.
  media:
    tips:
      - Keep your reel under five minutes, at real speed, with no music.
      - Record at 1080p. A 4K clip reaches the size limit in about a minute.
      - Keep phone numbers and email addresses off your title cards.
  awards:
    headline: Say what you won and where
    tips:
      - Name the level, such as team, league, region or state.
      - Captaincy, sportsmanship and honor roll count too.
      - Spell out local abbreviations for coaches from other states.
  schedule:
    headline: Tell coaches when to watch
    tips:
      - Add showcases, tournaments and big games as soon as you know the dates.
      - Only recruiters you're in a conversation with can see the location.
      - Keep addresses out of the title, since every recruiter can read it.
  bio:
    headline: Sound like yourself
    tips:
      - Say how you play, what you're working on and what you'd like to study.
      - One true detail beats "hard worker".
      - Leave out emails and phone numbers. Coaches reach you through Marquee.
creative:
  basics:
    headline: Help the right program find you
    tips:
      - Reviewers filter by focus, class and state, so fill in all three.
      - Put your strongest focus first.
      - Use the name that you put on programs and applications.
  academics:
    headline: Most programs admit you twice
    tips:
      - Your work gets you into the program, and your grades into the college.
      - Copy your GPA from your latest transcript. Choose 5.0 only if it's weighted.
      - Many arts programs are test-optional, so add a score only if it helps you.
  credits:
    headline: Show what you've been part of
    tips:
      - Give your role, then the production or project and who presented it.
      - School, community and self-made work all count.
      - Ensemble and crew credits show that people like working with you.
  media:
    tips:
      - Feature the piece you'd show if you only had one.
      - Check each school's rules for length and format before you apply.
      - Keep phone numbers and email addresses out of your files.
  awards:
    headline: Recognition comes in many forms
    tips:
      - Add festivals, juried shows, scholarships and selective summer programs.
      - Name the category and the level, such as regional or national.
      - Finalist and honorable mention are worth listing.
  schedule:
    headline: Invite them to see your work
    tips:
      - Add performances, screenings, readings and exhibitions.
      - Only recruiters you're in a conversation with can see the location.
      - Keep addresses out of the title, since every recruiter can read it.
  bio:
    headline: Tell them why you make things
    tips:
      - Say what draws you in, what you're making now and what you want to learn.
      - One true detail beats "passionate".
      - Leave out emails and phone numbers. Programs reach you through Marquee.
