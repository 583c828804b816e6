# Tasks for athletes. marquee/catalog/task_templates.py defines the fields.

- code: record_first_numbers
  stage: prepare
  title: Record your numbers
  guidance: >-
    Add the two or three stats that matter most in your sport, with the season they are from. Honest numbers are the
    useful ones, and it is fun to watch them grow.
  section: stats
  excluded_disciplines: &timed_sports [swimming, track_and_field, cross_country, rowing, skiing]
  years_out: [0, 6]
  due: { grade: 6, month: 4, day: 1 }

- code: record_best_times
  stage: prepare
  title: Record your best times
  guidance: >-
    Add your best time or mark in each event, and say how it was measured: the course, the distance or the timing
    method. In your sport, coaches read these before anything else.
  section: stats
  disciplines: *timed_sports
  years_out: [0, 6]
  due: { grade: 6, month: 4, day: 1 }

- code: save_first_clips
  stage: prepare
  title: Save a clip of you competing
  guidance: >-
    Ask someone to film you with the phone held sideways and steady. Keep one you are proud of. It is just for you
    right now, and you will love comparing it next year.
  section: media
  years_out: [4, 6]
  due: { grade: 6, month: 5, day: 1 }

- code: ask_coach_for_feedback
  stage: prepare
  title: Ask your coach what to work on
  guidance: >-
    After practice, ask for one thing you do well and one thing to improve. Write both in the notes here. College
    coaches can wait: this one knows you best.
  section: stats
  years_out: [4, 6]
  due: { grade: 7, month: 11, day: 15 }

- code: plan_rest
  stage: prepare
  title: Plan some time off
  guidance: >-
    Rest helps you get stronger and keeps you from getting hurt. With a parent, pick a day off each week and a break
    after your season. Playing another sport for fun is good for you too.
  section: schedule
  years_out: [4, 5]
  due: { grade: 7, month: 6, day: 1 }

- code: learn_college_levels
  stage: prepare
  title: Learn the college levels
  guidance: >-
    There are NCAA Divisions I, II and III, the NAIA, junior colleges and club teams. Division III has no athletic
    scholarships but often gives other aid. Find one college near you that has your sport.
  section: basics
  link: { label: NCAA guide for future athletes, url: "https://www.ncaa.org/student-athletes/future" }
  years_out: [3, 4]
  due: { grade: 8, month: 5, day: 15 }

- code: create_ncaa_profile
  stage: register
  title: Create your NCAA account
  guidance: >-
    Start with the free profile account at the Eligibility Center, and use your personal email. You only need to move
    up to a certification account if you aim for Division I or II.
  section: academics
  link: &eligibility_center { label: NCAA Eligibility Center, url: "https://web3.ncaa.org/ecwr3/" }
  excluded_disciplines: &non_ncaa_sports [cheer]
  years_out: [0, 4]
  due: { grade: 9, month: 10, day: 1 }

- code: check_core_courses
  stage: prepare
  title: Check your 16 core courses
  guidance: >-
    Divisions I and II ask for 16 approved core courses, and Division I needs 10 of them done before senior year. Go
    through your school's approved list with your counselor, since not every class counts.
  section: academics
  link: *eligibility_center
  excluded_disciplines: *non_ncaa_sports
  years_out: [1, 4]
  due: { grade: 9, month: 11, day: 1 }

- code: update_freshman_stats
  stage: prepare
  title: Add your freshman results
  guidance: >-
    Add this year's numbers and any awards while you still remember them. Keep the older ones too: coaches like to see
    how you improve.
  section: stats
  years_out: [3, 3]
  due: { grade: 9, month: 6, day: 5 }
  expires: { grade: 10, month: 8, day: 31 }

- code: cut_highlight_reel
  stage: prepare
  title: Cut a 3-minute highlight reel
  guidance: >-
    Put your best five plays first and mark yourself before each one. Keep it at real speed with no music, and never
    over five minutes. Record at 1080p, and leave your phone number off the title card.
  section: media
  excluded_disciplines:
    [swimming, track_and_field, cross_country, rowing, skiing, diving, gymnastics, cheer, golf, tennis, bowling]
  years_out: [0, 3]
  due: { grade: 10, month: 11, day: 20 }

- code: film_race
  stage: prepare
  title: Film one full race or event
  guidance: >-
    Your results get a coach's attention, and video shows how much room you have to grow. Film from start to finish,
    and put your lane, seat or bib number in the title.
  section: media
  disciplines: *timed_sports
  years_out: [0, 3]
  due: { grade: 10, month: 11, day: 20 }

- code: film_skills_video
  stage: prepare
  title: Film a skills video
  guidance: >-
    Show each main skill from the front and the side, then some real competition with no cuts. Start with your
    strongest, keep it under five minutes and skip the music.
  section: media
  disciplines: [diving, gymnastics, cheer, golf, tennis, bowling]
  years_out: [0, 3]
  due: { grade: 10, month: 11, day: 20 }

- code: add_competition_schedule
  stage: prepare
  title: Add your upcoming schedule
  guidance: >-
    Coaches plan their travel weeks ahead. Add your next games, meets or showcases. A recruiter only sees where they
    are after you accept their request.
  section: schedule
  years_out: [1, 2]
  due: { grade: 10, month: 2, day: 10 }

- code: ask_coach_about_level
  stage: reach_out
  title: Ask your coach where you fit
  guidance: >-
    Show your coach your college list and ask honestly which level suits you now. Ask if they would take a call from a
    college coach about you.
  section: stats
  years_out: [1, 2]
  due: { grade: 10, month: 3, day: 1 }

- code: fill_questionnaires
  stage: register
  title: Fill in recruit questionnaires
  guidance: >-
    Most college teams have a short form on their athletics site. It is free and it puts you on the coach's list. Start
    with your top five.
  section: stats
  years_out: [1, 2]
  due: { grade: 10, month: 3, day: 25 }

- code: email_coaches
  stage: reach_out
  title: Email five college coaches
  guidance: >-
    Keep it short: your class, your position or event, two or three numbers, a video link and one reason you like their
    school. You can write at any time. Most Division I coaches may not answer until the summer after sophomore year or
    later, so silence is not a no.
  section: media
  years_out: [0, 2]
  due: { grade: 10, month: 4, day: 20 }

- code: choose_summer_camp
  stage: register
  title: Choose a summer camp
  guidance: >-
    One camp where coaches from your list will be working beats five where they will not. Ask who is coming and whether
    there is financial help. An invitation to a paid camp is not an offer.
  section: schedule
  years_out: [2, 2]
  due: { grade: 10, month: 5, day: 5 }
  expires: { grade: 10, month: 6, day: 30 }

- code: prepare_for_coach_calls
  stage: reach_out
  title: Get ready for coach calls
  guidance: >-
    Most Division I coaches can call from June 15 after sophomore year. Baseball starts August 1, softball and lacrosse
    September 1, and other sports differ, so check yours. Write down three questions, and have a parent nearby.
  section: bio
  link: { label: NCAA recruiting calendars, url: "https://www.ncaa.org/sports/2018/5/8/division-i-and-ii-recruiting-calendars.aspx" }
  excluded_disciplines: *non_ncaa_sports
  years_out: [2, 2]
  due: { grade: 10, month: 6, day: 10 }
  expires: { grade: 11, month: 12, day: 31 }

- code: follow_up_with_coaches
  stage: reach_out
  title: Send coaches an update
  guidance: >-
    Write again when you have news: a new video, a better number, good grades or an event near them. Reply in the same
    email thread, and answer every coach who writes to you.
  section: schedule
  years_out: [1, 2]
  due: { grade: 11, month: 1, day: 25 }
  expires: { grade: 12, month: 8, day: 31 }

- code: upgrade_ncaa_account
  stage: register
  title: Start NCAA certification
  guidance: >-
    For Division I or II you need a certification account before an official visit or an offer. Ask your counselor
    about a fee waiver. Only the Eligibility Center can say if you are eligible. Aiming elsewhere? Check this off.
  section: academics
  link: *eligibility_center
  excluded_disciplines: *non_ncaa_sports
  years_out: [0, 2]
  due: { grade: 11, month: 2, day: 15 }

- code: register_play_naia
  stage: register
  title: Register with PlayNAIA
  guidance: >-
    NAIA colleges offer athletic scholarships and have their own eligibility center. Register if one is on your list.
    For a junior college, ask the coach what they need.
  section: academics
  link: { label: PlayNAIA, url: "https://play.mynaia.org/" }
  years_out: [0, 1]
  due: { grade: 11, month: 4, day: 25 }

- code: refresh_junior_film
  stage: prepare
  title: Add junior year film and stats
  guidance: >-
    Coaches want to see who you are now. Feature your newest strong video, keep a full game or event ready for anyone
    who asks, and update your numbers.
  section: media
  years_out: [1, 1]
  due: { grade: 11, month: 6, day: 5 }
  expires: { grade: 12, month: 8, day: 31 }

- code: send_ncaa_transcript
  stage: register
  title: Send the NCAA your transcript
  guidance: >-
    After junior year, ask your counselor to upload your official transcript to the Eligibility Center. If you changed
    high schools, each one has to send its own.
  section: academics
  link: *eligibility_center
  excluded_disciplines: *non_ncaa_sports
  years_out: [0, 1]
  due: { grade: 11, month: 6, day: 20 }

- code: check_cheer_tryouts
  stage: register
  title: Sign up for college tryouts
  guidance: >-
    Each cheer program runs its own clinics and tryouts, often in spring, and some start with a video. Look up the
    dates and required skills for every college on your list.
  section: schedule
  disciplines: [cheer]
  years_out: [0, 1]
  due: { grade: 12, month: 10, day: 5 }
  expires: { grade: 12, month: 4, day: 30 }

- code: ask_where_you_stand
  stage: reach_out
  title: Ask coaches where you stand
  guidance: >-
    It is fine to ask directly: is there a spot for me, is there any aid, and will you support my application? If the
    answer is no, widen your list. Many teams keep recruiting through spring.
  section: stats
  years_out: [0, 1]
  due: { grade: 12, month: 10, day: 1 }
  expires: { grade: 12, month: 5, day: 31 }

- code: review_aid_offer
  stage: apply
  title: Read any offer before you sign
  guidance: >-
    Written athletic aid offers can be signed from November of senior year, and a spoken offer is not a contract. Read
    it with a parent: how much, for how many years, and what happens if you get hurt?
  section: academics
  years_out: [0, 1]
  due: { grade: 12, month: 11, day: 10 }

- code: request_final_certification
  stage: register
  title: Request final certification
  guidance: >-
    Joining a Division I or II team this fall? From April 1, sign in to the Eligibility Center and request your final
    amateurism certification. They also need your final transcript after you graduate.
  section: academics
  link: *eligibility_center
  excluded_disciplines: *non_ncaa_sports
  years_out: [0, 0]
  due: { grade: 12, month: 4, day: 10 }
