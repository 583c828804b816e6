# Tasks for creatives. marquee/catalog/task_templates.py defines the fields.

- code: keep_your_work
  stage: prepare
  title: Start saving your work
  guidance: >-
    Keep photos, recordings and drafts in one spot, with the date on each. Add one you are proud of here. It is just
    for you right now, and you will love seeing how far you have come.
  section: media
  years_out: [4, 6]
  due: { grade: 6, month: 4, day: 1 }

- code: list_credits
  stage: prepare
  title: List your credits
  guidance: >-
    Add each show, concert, exhibit or project, with your part in it and the year. School and community work counts,
    and so does being in the ensemble or on the crew.
  section: credits
  years_out: [0, 6]
  due: { grade: 6, month: 5, day: 1 }

- code: ask_teacher_for_feedback
  stage: prepare
  title: Ask a teacher what to work on
  guidance: >-
    Show one piece to a teacher you trust. Ask for one thing that works and one thing to try next, and write both in
    the notes here.
  section: media
  years_out: [4, 6]
  due: { grade: 7, month: 11, day: 15 }

- code: try_something_new
  stage: prepare
  title: Try a new style or role
  guidance: >-
    Join a club, take a free library workshop or try a style you have never touched. Nobody expects you to specialize
    yet. Add it to your credits when you are done.
  section: credits
  years_out: [4, 5]
  due: { grade: 7, month: 6, day: 1 }

- code: explore_scholastic_awards
  stage: register
  title: Look into the Scholastic Awards
  guidance: >-
    They are open to grades 7 to 12 once you are 13. Deadlines depend on your region and start in December, so look
    yours up with a parent or teacher and pick one piece to enter.
  section: awards
  link: &scholastic { label: Scholastic Art & Writing Awards, url: "https://www.artandwriting.org/" }
  disciplines: &scholastic_disciplines [visual_art, photography, design, film, animation, writing]
  years_out: [4, 5]
  due: { grade: 8, month: 11, day: 20 }

- code: write_arts_resume
  stage: prepare
  title: Make a one-page arts résumé
  guidance: >-
    List your credits, training, teachers and awards, newest first. Save it as a PDF. Leave your phone number, email
    and address off the copy that you add here.
  section: credits
  years_out: [0, 4]
  due: { grade: 9, month: 11, day: 1 }
  expires: { grade: 12, month: 3, day: 15 }

- code: start_repertoire_list
  stage: prepare
  title: Start a repertoire list
  guidance: >-
    Write down every piece you have learned, who wrote it and when you performed it. Many programs ask for this list,
    and it shows you which styles you are missing.
  section: credits
  disciplines: [acting, musical_theatre, voice, instrumental_music, dance]
  years_out: [2, 4]
  due: { grade: 9, month: 12, day: 5 }

- code: keep_sketchbook
  stage: prepare
  title: Draw from life every week
  guidance: >-
    Art schools want to see that you can draw what is in front of you. Fill a few pages a week with people, rooms and
    objects. Keep the messy pages too.
  section: media
  disciplines: [visual_art, design, animation]
  years_out: [2, 4]
  due: { grade: 9, month: 12, day: 5 }

- code: document_process
  stage: prepare
  title: Keep a record of your process
  guidance: >-
    Save the sketches, drafts, plans and behind-the-scenes photos from your next project, along with the finished work.
    Reviewers want to see how you think.
  section: media
  disciplines: [technical_theatre, film, photography, writing, composition]
  years_out: [2, 4]
  due: { grade: 9, month: 12, day: 5 }

- code: record_first_performance
  stage: prepare
  title: Record and feature one piece
  guidance: >-
    Film something you know well in one take, in a quiet room with the light in front of you. A phone is fine. Watch it
    once, try again, and feature the better take.
  section: media
  disciplines: [acting, musical_theatre, voice, instrumental_music, dance]
  years_out: [1, 3]
  due: { grade: 10, month: 9, day: 20 }
  expires: { grade: 11, month: 6, day: 30 }

- code: feature_best_work
  stage: prepare
  title: Feature your strongest piece
  guidance: >-
    Choose the finished piece that feels most like you, and give it a clear title. Photograph physical work straight on
    in daylight, and save writing as a PDF.
  section: media
  excluded_disciplines: [acting, musical_theatre, voice, instrumental_music, dance]
  years_out: [1, 3]
  due: { grade: 10, month: 9, day: 20 }
  expires: { grade: 11, month: 6, day: 30 }

- code: explore_youngarts
  stage: register
  title: Look into YoungArts
  guidance: >-
    This national competition is open to grades 10 to 12 and closes in October. Read the rules for your discipline, and
    enter if you have work ready. It is judged blind, so keep your name off what you send.
  section: awards
  link: &youngarts { label: YoungArts, url: "https://youngarts.org/" }
  excluded_disciplines: [technical_theatre]
  years_out: [3, 3]
  due: { grade: 10, month: 10, day: 1 }
  is_dated_event: true

- code: apply_to_summer_program
  stage: apply
  title: Apply to a summer program
  guidance: >-
    A summer program lets you try college-level training. Many close in February or March, and many have scholarships
    if you ask. A local class or your own project is a good choice too.
  section: credits
  years_out: [2, 3]
  due: { grade: 10, month: 2, day: 1 }
  expires: { grade: 10, month: 4, day: 15 }

- code: learn_degree_types
  stage: prepare
  title: Compare kinds of arts degrees
  guidance: >-
    A BFA or BM is mostly studio time and usually needs an audition or portfolio. A BA leaves more room for other
    subjects, and often needs neither. Put some of each on your list.
  section: academics
  years_out: [1, 2]
  due: { grade: 10, month: 4, day: 15 }
  expires: { grade: 11, month: 6, day: 30 }

- code: enter_youngarts_junior
  stage: apply
  title: Enter YoungArts
  guidance: >-
    Entries close in early October, so check this year's date. Follow the rules for your discipline exactly, and keep
    your name off your work. Ask about a fee waiver if you need one.
  section: awards
  link: *youngarts
  excluded_disciplines: [technical_theatre]
  years_out: [2, 2]
  due: { grade: 11, month: 10, day: 1 }
  is_dated_event: true

- code: attend_portfolio_day
  stage: register
  title: Sign up for Portfolio Day
  guidance: >-
    Art schools review your work for free at National Portfolio Day, in person and online from September to January.
    Bring finished pieces and work in progress, and write down what they tell you.
  section: media
  link: { label: National Portfolio Day, url: "https://nationalportfolioday.org/" }
  disciplines: &studio_arts [visual_art, photography, design, animation]
  years_out: [1, 2]
  due: { grade: 11, month: 10, day: 15 }

- code: enter_scholastic_awards
  stage: apply
  title: Enter the Scholastic Awards
  guidance: >-
    Regional deadlines run from December into January. Send your most original work, and ask a teacher to help with the
    entry. Fee waivers are available.
  section: awards
  link: *scholastic
  disciplines: *scholastic_disciplines
  years_out: [2, 2]
  due: { grade: 11, month: 12, day: 1 }
  is_dated_event: true

- code: email_directors
  stage: reach_out
  title: Email three program directors
  guidance: >-
    Say who you are, your class year and what you make or perform. Add one link to your work and one real question that
    their site does not answer. Ask if you can sit in on a class or have a trial lesson.
  section: media
  years_out: [1, 2]
  due: { grade: 11, month: 3, day: 1 }

- code: list_program_requirements
  stage: prepare
  title: List what each program asks for
  guidance: >-
    Every program has its own rules for pieces, lengths and file types. Copy them into the notes here, and look for
    overlap so that one piece can serve several schools.
  section: media
  years_out: [1, 1]
  due: { grade: 11, month: 4, day: 20 }

- code: choose_monologues
  stage: prepare
  title: Choose two monologues
  guidance: >-
    Pick two that contrast, 60 to 90 seconds each, from published plays and close to your own age. Read the whole play.
    Some schools want one of them to be classical.
  section: media
  disciplines: [acting]
  years_out: [1, 1]
  due: { grade: 11, month: 5, day: 20 }

- code: choose_songs_and_monologue
  stage: prepare
  title: Choose your audition pieces
  guidance: >-
    Most schools want two contrasting songs and a monologue, 60 to 90 seconds each. Pick pieces that suit your voice
    today, and line up an accompanist or a backing track.
  section: media
  disciplines: [musical_theatre]
  years_out: [1, 1]
  due: { grade: 11, month: 5, day: 20 }

- code: choose_music_repertoire
  stage: prepare
  title: Choose your audition repertoire
  guidance: >-
    With your teacher, pick contrasting pieces that meet every school's list. Something you perform beautifully beats
    something harder that you only get through.
  section: media
  disciplines: [voice, instrumental_music]
  years_out: [1, 1]
  due: { grade: 11, month: 5, day: 20 }

- code: choose_dance_solo
  stage: prepare
  title: Set a 90-second solo
  guidance: >-
    Use the style you are strongest in, and show how you move more than how many tricks you have. Check whether your
    schools also want barre or center work.
  section: media
  disciplines: [dance]
  years_out: [1, 1]
  due: { grade: 11, month: 5, day: 20 }

- code: film_theatre_prescreen
  stage: prepare
  title: Film your audition tapes
  guidance: >-
    Make one file per piece, in one take, against a plain wall. Start with a slate: your name and the piece. Look just
    beside the camera, and check each school's rules for framing.
  section: media
  disciplines: &theatre [acting, musical_theatre]
  years_out: [1, 1]
  due: { grade: 12, month: 8, day: 25 }

- code: film_music_prescreen
  stage: prepare
  title: Film your audition tapes
  guidance: >-
    Record unedited video, one file per piece, with your face and hands in view. Test the sound on your loudest passage
    first, and plan a second day for retakes.
  section: media
  disciplines: [voice, instrumental_music]
  years_out: [1, 1]
  due: { grade: 12, month: 8, day: 25 }

- code: film_dance_prescreen
  stage: prepare
  title: Film your audition video
  guidance: >-
    Dance alone, with your whole body in the frame the entire time. Wear fitted clothes that stand out from the wall,
    and use new footage, not a competition clip.
  section: media
  disciplines: [dance]
  years_out: [1, 1]
  due: { grade: 12, month: 8, day: 25 }

- code: assemble_art_portfolio
  stage: prepare
  title: Choose 12 to 20 pieces
  guidance: >-
    Open and close with your strongest. Include some work from observation, leave out fan art and copies, and note the
    title, medium and size of each.
  section: media
  disciplines: *studio_arts
  years_out: [1, 1]
  due: { grade: 12, month: 8, day: 25 }

- code: cut_film_sample
  stage: prepare
  title: Cut your film sample
  guidance: >-
    Most schools want 5 to 10 minutes. One complete short story usually beats a montage. Say exactly what your own role
    was, and make sure that every line can be heard.
  section: media
  disciplines: [film]
  years_out: [1, 1]
  due: { grade: 12, month: 8, day: 25 }

- code: polish_writing_sample
  stage: prepare
  title: Polish your writing sample
  guidance: >-
    Gather 10 to 20 pages of your best work in one PDF, strongest first. Read it out loud, and have someone else check
    it for typos.
  section: media
  disciplines: [writing]
  years_out: [1, 1]
  due: { grade: 12, month: 8, day: 25 }

- code: assemble_technical_portfolio
  stage: prepare
  title: Build your tech portfolio
  guidance: >-
    Choose 10 to 20 pieces that go from idea to opening night: sketches, plots, paperwork and photos. Caption each with
    the show and what you did.
  section: media
  disciplines: [technical_theatre]
  years_out: [1, 1]
  due: { grade: 12, month: 8, day: 25 }

- code: assemble_music_portfolio
  stage: prepare
  title: Finish three contrasting pieces
  guidance: >-
    Make a clean recording of each, with a score or session notes. Say which parts you wrote, played and mixed, and
    check if your schools also want a live audition.
  section: media
  disciplines: [composition]
  years_out: [1, 1]
  due: { grade: 12, month: 8, day: 25 }

- code: register_audition_platform
  stage: register
  title: Join your audition platforms
  guidance: >-
    Many programs collect videos through Acceptd or their own portal, separately from the college application. See
    which each school uses, and sign up with your personal email.
  section: media
  link: { label: Acceptd, url: "https://getacceptd.com/" }
  disciplines: &performing_arts [acting, musical_theatre, voice, instrumental_music, dance]
  years_out: [1, 1]
  due: { grade: 12, month: 9, day: 10 }

- code: register_portfolio_platform
  stage: register
  title: Join your portfolio platforms
  guidance: >-
    Many programs collect work through SlideRoom or their own portal, separately from the college application. See
    which each school uses, and check its file limits.
  section: media
  link: { label: SlideRoom, url: "https://www.slideroom.com/" }
  excluded_disciplines: *performing_arts
  years_out: [1, 1]
  due: { grade: 12, month: 9, day: 10 }

- code: enter_youngarts_senior
  stage: apply
  title: Last call for YoungArts
  guidance: >-
    Entries close in early October, and your college material may already fit. Take your name off it first, because
    judging is blind. Too much going on? It is fine to check this off and move on.
  section: awards
  link: *youngarts
  excluded_disciplines: [technical_theatre]
  years_out: [1, 1]
  due: { grade: 12, month: 10, day: 1 }
  is_dated_event: true

- code: submit_prescreens
  stage: apply
  title: Submit your prescreens
  guidance: >-
    Most close around December 1, and some earlier. Audition slots fill as people pass, so send yours as soon as they
    are ready. Play each file once after you upload it.
  section: media
  disciplines: *performing_arts
  years_out: [1, 1]
  due: { grade: 12, month: 12, day: 1 }
  is_dated_event: true

- code: submit_portfolios
  stage: apply
  title: Submit your portfolios
  guidance: >-
    Portfolio and scholarship dates can come before the application date, often around December 1. Open every file
    after you upload it, and save the confirmation.
  section: media
  excluded_disciplines: *performing_arts
  years_out: [0, 1]
  due: { grade: 12, month: 12, day: 1 }
  expires: { grade: 12, month: 2, day: 15 }

- code: book_unified_auditions
  stage: register
  title: Book your Unified auditions
  guidance: >-
    Many theatre programs audition in the same cities from late January to early February, which saves on travel. You
    book with each school separately. Leave an hour between slots.
  section: schedule
  link: { label: National Unified Auditions, url: "https://www.unifiedauditions.com/" }
  disciplines: *theatre
  years_out: [0, 1]
  due: { grade: 12, month: 12, day: 15 }
  expires: { grade: 12, month: 1, day: 20 }

- code: schedule_live_auditions
  stage: register
  title: Confirm your audition dates
  guidance: >-
    Live auditions run from January to March. Put each in your schedule, with what to bring. If travel is hard, ask
    about a video audition or help with the cost.
  section: schedule
  disciplines: *performing_arts
  years_out: [0, 1]
  due: { grade: 12, month: 1, day: 10 }
  expires: { grade: 12, month: 2, day: 15 }

- code: practice_interview
  stage: prepare
  title: Practice talking about your work
  guidance: >-
    You may be asked why you chose a piece, who inspires you and why this school. Try your answers on a friend, and
    bring one question of your own.
  section: bio
  years_out: [0, 0]
  due: { grade: 12, month: 1, day: 18 }
  expires: { grade: 12, month: 2, day: 28 }

- code: thank_faculty
  stage: reach_out
  title: Follow up with each program
  guidance: >-
    After an audition, interview or review, send a short thank-you that mentions one thing you learned. If you are on a
    waitlist and still interested, tell them.
  section: credits
  years_out: [0, 0]
  due: { grade: 12, month: 3, day: 20 }
  expires: { grade: 12, month: 4, day: 30 }
