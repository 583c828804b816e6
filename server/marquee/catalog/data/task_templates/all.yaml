# Tasks for both tracks. marquee/catalog/task_templates.py defines the fields.

- code: link_parent
  stage: prepare
  title: Team up with a parent
  guidance: >-
    Ask a parent or guardian to be your partner in this. Once they are linked (Settings, then Linked parents) they can
    see your tasks and help with messages. Look through your profile together and agree on what you want to share.
  section: basics
  years_out: [1, 6]
  due: { grade: 6, month: 2, day: 1 }
  expires: { grade: 11, month: 6, day: 30 }

- code: write_bio
  stage: prepare
  title: Write your bio
  guidance: >-
    Three or four sentences are plenty: what you do, what you love about it and what you are working on next. Write
    the way you talk. Leave out your phone number, email and address.
  section: bio
  years_out: [0, 6]
  due: { grade: 6, month: 3, day: 1 }

- code: list_awards
  stage: prepare
  title: List what you are proud of
  guidance: >-
    Honor roll, a team award, a ribbon, a solo: small ones count. Add each with its year now, because they are hard to
    remember later.
  section: awards
  years_out: [1, 6]
  due: { grade: 6, month: 6, day: 10 }
  expires: { grade: 12, month: 8, day: 31 }

- code: set_season_goal
  stage: prepare
  title: Pick one goal for this year
  guidance: >-
    Choose one thing that is up to you, like practicing four days a week, and not a result, like winning. Write it in
    the notes here and look at it again in the spring.
  section: bio
  years_out: [5, 6]
  due: { grade: 7, month: 10, day: 1 }

- code: build_study_routine
  stage: prepare
  title: Build a homework routine
  guidance: >-
    Colleges look at your grades from ninth grade on, so now is the time to practice. Pick a set time and spot for
    homework that fits around training or rehearsal, and try it for two weeks.
  section: academics
  years_out: [5, 6]
  due: { grade: 7, month: 1, day: 25 }

- code: review_online_safety
  stage: prepare
  title: Talk about staying safe online
  guidance: >-
    Go over it with a parent: real coaches and directors never ask you to keep a secret, pay to be seen or move to a
    private chat. If a message feels wrong, do not answer. Show an adult and report it.
  section: basics
  years_out: [3, 5]
  due: { grade: 7, month: 4, day: 20 }

- code: see_college_event
  stage: prepare
  title: Go to a college game or show
  guidance: >-
    Many are free or cheap. Watch the students who do what you do, and notice one thing you would like to learn. You do
    not need to meet anyone yet.
  section: schedule
  years_out: [4, 5]
  due: { grade: 8, month: 11, day: 10 }

- code: plan_ninth_grade
  stage: prepare
  title: Plan your ninth grade classes
  guidance: >-
    Aim for English, math, science, social studies and a language, and leave room for your sport or art. Tell your
    counselor that you may want to keep going in college, and ask which classes keep that open.
  section: academics
  years_out: [4, 4]
  due: { grade: 8, month: 3, day: 1 }
  expires: { grade: 9, month: 8, day: 15 }

- code: create_personal_email
  stage: prepare
  title: Set up a personal email
  guidance: >-
    School addresses stop working after graduation and often block outside mail. With a parent, make one that is just
    your name and class year, and use it for every college account.
  section: basics
  years_out: [1, 4]
  due: { grade: 9, month: 9, day: 10 }
  expires: { grade: 12, month: 8, day: 31 }

- code: add_gpa
  stage: prepare
  title: Add your GPA
  guidance: >-
    Copy it from your latest report card or ask your counselor, and note whether it is out of 4 or 5. Recruiters filter
    by GPA, so a blank one leaves you out of those searches.
  section: academics
  years_out: [0, 3]
  due: { grade: 9, month: 2, day: 1 }

- code: meet_counselor
  stage: reach_out
  title: Meet your school counselor
  guidance: >-
    Book 15 minutes. Say what you hope to do in college, check that your classes fit, and ask about fee waivers for
    tests and applications. Your counselor will write about you later, so it helps if they know you.
  section: academics
  years_out: [1, 3]
  due: { grade: 9, month: 3, day: 15 }
  expires: { grade: 12, month: 8, day: 31 }

- code: choose_visibility
  stage: prepare
  title: Decide who can find you
  guidance: >-
    Preview your profile the way a recruiter sees it. When you and your family are happy with it, choose whether
    verified recruiters can find you. They never see your email, and you can switch back at any time.
  section: basics
  years_out: [0, 3]
  due: { grade: 10, month: 12, day: 20 }

- code: start_school_list
  stage: prepare
  title: Start a list of 15 colleges
  guidance: >-
    Mix dream schools, good matches and sure things. For each one, ask yourself if you would be happy there even
    without your sport or art. Keep the list in the notes here.
  section: academics
  link: { label: College Scorecard, url: "https://collegescorecard.ed.gov/" }
  years_out: [1, 3]
  due: { grade: 10, month: 12, day: 10 }
  expires: { grade: 12, month: 8, day: 31 }

- code: discuss_budget
  stage: prepare
  title: Talk about cost as a family
  guidance: >-
    Full scholarships are rare, and most families pay less than the listed price. Try the net price calculator for
    three of your colleges together, then agree on a yearly amount that works.
  section: academics
  link: { label: Net Price Calculator Center, url: "https://collegecost.ed.gov/net-price" }
  years_out: [1, 2]
  due: { grade: 11, month: 12, day: 15 }

- code: decide_on_tests
  stage: register
  title: Decide on the SAT or ACT
  guidance: >-
    Some colleges and scholarships want a score and many do not, so check the ones on your list. If a score would help,
    sign up for the next date that leaves you time to practice. Ask your counselor about a fee waiver.
  section: academics
  link: { label: SAT dates, url: "https://satsuite.collegeboard.org/sat/dates-deadlines" }
  years_out: [1, 2]
  due: { grade: 11, month: 1, day: 20 }
  expires: { grade: 12, month: 8, day: 31 }

- code: visit_campuses
  stage: reach_out
  title: Visit two campuses
  guidance: >-
    Nearby or online both count. Write ahead to ask if you can watch a practice, class or rehearsal, and ask a current
    student what a normal week looks like.
  section: schedule
  years_out: [1, 1]
  due: { grade: 11, month: 4, day: 10 }
  expires: { grade: 12, month: 8, day: 31 }

- code: ask_recommenders
  stage: reach_out
  title: Ask for recommendations
  guidance: >-
    Ask two teachers and one coach, director or mentor who know you well. Ask in person, at least a month before your
    first deadline, and give each a short list of what you have done.
  section: awards
  years_out: [1, 1]
  due: { grade: 11, month: 5, day: 10 }

- code: update_junior_grades
  stage: prepare
  title: Update your GPA and scores
  guidance: >-
    Your GPA at the end of junior year is the one that colleges read first. Update it here, and add any test scores you
    want to show.
  section: academics
  years_out: [1, 1]
  due: { grade: 11, month: 6, day: 25 }
  expires: { grade: 12, month: 8, day: 31 }

- code: create_common_app
  stage: register
  title: Open your Common App
  guidance: >-
    The new application opens on August 1 before senior year. Sign up with your personal email and add your colleges.
    Some use their own form, so check each one's site.
  section: academics
  link: { label: Common App, url: "https://www.commonapp.org/" }
  years_out: [1, 1]
  due: { grade: 12, month: 8, day: 10 }

- code: list_deadlines
  stage: apply
  title: Write down every deadline
  guidance: >-
    Narrow your list to the colleges you will really apply to. For each, find the application date, the financial aid
    date and any earlier date for athletes or artists, and add them to your tracker.
  section: schedule
  years_out: [1, 1]
  due: { grade: 12, month: 8, day: 20 }

- code: draft_essay
  stage: apply
  title: Draft your college essay
  guidance: >-
    Tell one small, true story that shows how you think. It does not have to be about your sport or art. Read it out
    loud, then ask one person you trust for comments.
  section: bio
  link: { label: Common App essay prompts, url: "https://www.commonapp.org/apply/essay-prompts" }
  years_out: [1, 1]
  due: { grade: 12, month: 9, day: 20 }

- code: confirm_recommendations
  stage: apply
  title: Check on your letters
  guidance: >-
    Invite each recommender inside your applications and send them your deadlines. Ask your counselor how to have your
    transcript sent. A friendly reminder two weeks ahead is welcome.
  section: academics
  years_out: [1, 1]
  due: { grade: 12, month: 10, day: 10 }

- code: submit_fafsa
  stage: apply
  title: File the FAFSA
  guidance: >-
    This free form is how you get grants, work-study and many college scholarships. It opens on October 1 of senior
    year, and you and a parent each need your own account. Some aid runs out, so file as soon as you can.
  section: academics
  link: { label: Federal Student Aid, url: "https://studentaid.gov/h/apply-for-aid/fafsa" }
  years_out: [0, 1]
  due: { grade: 12, month: 10, day: 20 }

- code: submit_early_applications
  stage: apply
  title: Send early applications
  guidance: >-
    Most early rounds close on November 1. Early action leaves you free to choose. Early decision is a promise to
    attend, so talk it over with your family first. Not applying early? Check this off.
  section: academics
  link: { label: Common App, url: "https://www.commonapp.org/" }
  years_out: [1, 1]
  due: { grade: 12, month: 11, day: 1 }
  is_dated_event: true

- code: submit_regular_applications
  stage: apply
  title: Send regular applications
  guidance: >-
    Many colleges close between January 1 and 15. Submit a few days ahead, then sign in to each college's portal to see
    that your transcript and letters arrived.
  section: academics
  link: { label: Common App, url: "https://www.commonapp.org/" }
  years_out: [0, 1]
  due: { grade: 12, month: 1, day: 1 }
  is_dated_event: true

- code: check_application_portals
  stage: apply
  title: Check every application
  guidance: >-
    Sign in to each college's portal and look for anything missing, like mid-year grades. Still want more options? Many
    four-year and community colleges take applications well into spring.
  section: academics
  years_out: [0, 0]
  due: { grade: 12, month: 1, day: 25 }
  expires: { grade: 12, month: 4, day: 30 }

- code: apply_for_scholarships
  stage: apply
  title: Apply for three scholarships
  guidance: >-
    Local ones have the best odds, so start with your counselor's list. Reuse your essay where it fits. A real
    scholarship never charges you to apply.
  section: awards
  link: { label: Finding scholarships, url: "https://studentaid.gov/understand-aid/types/scholarships" }
  years_out: [0, 0]
  due: { grade: 12, month: 3, day: 10 }
  expires: { grade: 12, month: 5, day: 31 }

- code: compare_offers
  stage: apply
  title: Compare your offers
  guidance: >-
    For each college, take the full yearly cost and subtract grants and scholarships, but not loans. Ask if each award
    renews every year. If a favorite is just out of reach, it is fine to ask them to take another look.
  section: academics
  years_out: [0, 0]
  due: { grade: 12, month: 4, day: 15 }
  expires: { grade: 12, month: 5, day: 31 }

- code: reply_to_college
  stage: apply
  title: Say yes to your college
  guidance: >-
    Most colleges need your answer and deposit by May 1. Then tell the others no thank you, so that your spot can go to
    someone else. Congratulations!
  section: basics
  years_out: [0, 0]
  due: { grade: 12, month: 5, day: 1 }
  is_dated_event: true

- code: thank_supporters
  stage: reach_out
  title: Thank the people who helped
  guidance: >-
    Tell your recommenders, coaches and teachers where you are headed. Two or three lines in your own words mean a lot.
  section: bio
  years_out: [0, 0]
  due: { grade: 12, month: 5, day: 20 }

- code: send_final_transcript
  stage: apply
  title: Send your final transcript
  guidance: >-
    Your college needs proof that you graduated. Ask your counselor before the office closes for summer, and move any
    account that still uses your school email.
  section: academics
  years_out: [0, 0]
  due: { grade: 12, month: 6, day: 10 }
