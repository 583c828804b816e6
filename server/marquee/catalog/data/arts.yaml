# positions maps each focus area to its aliases. The first media tip is the summary on the guided-prompt card.
- code: acting
  label: Acting
  icon: happy
  aliases: [drama, theatre, theater, actor]
  primary_media_kind: video
  positions:
    Contemporary: []
    Classical: [shakespeare]
    Comedy: []
    On-camera: [screen acting]
    Improv: [improvisation]
    Voice-over: []
    Stage combat: []
  media_headline: Two monologues that contrast
  media_tips:
    - Keep each to 60–90 seconds, in its own file, with a role near your age.
    - Slate first with your name, the play and the playwright.
    - Use a plain wall, light on your face and a focus point just beside the lens.
  examples:
    basics: Classical and comedy actor at Lincoln Arts High School in Chicago, IL.
    academics: 3.55 on a 4.0 scale, with AP Literature.
    credits: Viola in Twelfth Night, Lincoln Arts Mainstage
    media: "Classical monologue: Viola, Twelfth Night, 80 seconds."
    awards: Superior rating, state thespian festival monologue
    schedule: Our Town, opening night
    bio: I joined drama to get over a fear of speaking and found that I love listening onstage even more. I'm drawn to funny characters having a terrible day. I want conservatory training with lots of Shakespeare.

- code: musical_theatre
  label: Musical theatre
  icon: mic
  aliases: [musical theater, MT, musicals, show choir]
  primary_media_kind: video
  positions:
    Soprano: []
    Mezzo-soprano: [mezzo]
    Alto: []
    Tenor: []
    Baritone: []
    Bass: []
    Belt: [belter]
    Tap: []
    Jazz: []
    Ballet: []
  media_headline: Two songs and a monologue
  media_tips:
    - Pick contrasting songs. Keep each piece to 60–90 seconds, in its own file.
    - Slate each piece and sing with a pianist or a track.
    - Check each school's prescreen list. Some add a dance or a wild card.
  examples:
    basics: Tenor with tap and jazz at Northside High School in Dayton, OH.
    academics: 3.65 on a 4.0 scale, with AP Music Theory.
    credits: Seymour in Little Shop of Horrors, Northside Youth Theatre
    media: "Ballad, 32 bars, with piano."
    awards: Best Actor nominee, regional high school musical awards
    schedule: Into the Woods, Saturday matinee
    bio: I found the stage running lights in seventh grade and never left. I'm happiest in a tap number with a key change. I'm looking for a program that makes new musicals.

- code: voice
  label: Voice
  icon: mic
  aliases: [vocal, vocals, vocal performance, singing, choir, chorus, opera]
  primary_media_kind: video
  positions:
    Soprano: []
    Mezzo-soprano: [mezzo]
    Alto: [contralto]
    Countertenor: []
    Tenor: []
    Baritone: []
    Bass: []
    Classical: []
    Jazz: []
    Contemporary: [pop]
  media_headline: One take for each piece
  media_tips:
    - Record unedited video from memory, with no added reverb.
    - Offer contrast, such as one Italian art song and one in English.
    - Stand a few steps from the phone so high notes stay clear.
  examples:
    basics: Classical tenor at Westfield High School in St. Paul, MN.
    academics: 3.74 on a 4.0 scale, with three years of German.
    credits: Tenor soloist in Messiah, Twin Cities Youth Chorale
    media: "Caro mio ben, Giordani, with piano."
    awards: All-State Choir, tenor 1
    schedule: Junior recital, songs by Schubert and Quilter
    bio: I grew up singing harmony in church and met Schubert at 15. I lead our tenor section and translate every text by hand. I hope to study performance and music education.

- code: instrumental_music
  label: Instrumental music
  icon: musical-notes
  aliases: [band, orchestra, instrumental, marching band, jazz band, concert band, music]
  primary_media_kind: video
  positions:
    Piano: [keyboard]
    Violin: []
    Viola: []
    Cello: []
    Bass: [double bass]
    Guitar: []
    Harp: []
    Flute: []
    Oboe: []
    Clarinet: []
    Bassoon: []
    Saxophone: [sax]
    Trumpet: []
    Horn: [french horn]
    Trombone: []
    Tuba or euphonium: [tuba, euphonium]
    Percussion: [drums]
  media_headline: Unedited, one piece at a time
  media_tips:
    - Keep your face, hands and instrument in frame for the whole take.
    - Choose works from different periods, and name the composer and movement.
    - Test your loudest passage first to check that it doesn't distort.
  examples:
    basics: Cellist at Roosevelt High School in Portland, OR.
    academics: 3.86 on a 4.0 scale, with AP Music Theory.
    credits: Principal cello, Metro Youth Symphony season
    media: "Bach, Suite No. 2, Prelude."
    awards: Winner, youth symphony concerto competition
    schedule: Spring concert, Elgar concerto first movement
    bio: Chamber music is why I practice. My quartet plays at two care homes every month, and I arrange their requests. I'm looking for a teacher who loves new music.

- code: composition
  label: Composition and production
  icon: headset
  aliases: [music production, music composition, songwriting, music technology, audio production]
  primary_media_kind: audio
  positions:
    Concert music: []
    Songwriting: [songwriter]
    Film and game scoring: [scoring]
    Electronic: []
    Beat making: [beats]
    Arranging: []
    Mixing: [engineering]
  media_headline: Lead with your most personal track
  media_tips:
    - Share three contrasting pieces and say exactly what you wrote, played and mixed.
    - Add the score or lead sheet as a PDF.
    - Credit every collaborator and sample.
  examples:
    basics: Songwriting and film scoring at Music Row High School in Nashville, TN.
    academics: 3.48 on a 4.0 scale, with music theory and computer science.
    credits: Composer for Night Bus, a student short film
    media: "Paper Boats, for string trio and synth. Written and mixed by me."
    awards: State young composers award
    schedule: Premiere of Paper Boats at the new music night
    bio: I build songs out of sounds I record on my walk to school. I've scored three student films and like solving a scene with eight bars. I want to learn orchestration.

- code: dance
  label: Dance
  icon: body
  aliases: [dancer, choreography, dance team, ballet]
  primary_media_kind: video
  positions:
    Ballet: []
    Pointe: []
    Modern: []
    Contemporary: [lyrical]
    Jazz: []
    Tap: []
    Hip-hop: []
    Cultural forms: [folk]
    Choreography: [choreographer]
  media_headline: A 90-second solo, head to toe
  media_tips:
    - Dance alone with your whole body in frame, and use a recent take.
    - Wear fitted clothes that stand out from the wall.
    - Name the choreographer, and add a separate technique clip.
  examples:
    basics: Contemporary and ballet dancer at Harbor Arts Academy in Baltimore, MD.
    academics: 3.70 on a 4.0 scale, while training 18 hours a week.
    credits: Dewdrop in The Nutcracker, Harbor Youth Ballet
    media: "Contemporary solo, my own choreography, 90 seconds."
    awards: Summer intensive merit scholarship
    schedule: Spring repertory concert
    bio: Ballet gave me my lines and house dance gave me my timing. Last year I set my first piece on nine dancers. I want a program where I can perform and choreograph.

- code: visual_art
  label: Visual art
  icon: color-palette
  aliases: [art, visual arts, fine art, fine arts, studio art, painting, drawing]
  primary_media_kind: image
  positions:
    Drawing: []
    Painting: [painter]
    Printmaking: []
    Sculpture: []
    Ceramics: [pottery]
    Illustration: []
    Mixed media: [collage]
    Fiber: [textiles]
    Digital: []
  media_headline: Choose 12–20 pieces
  media_tips:
    - Start with your strongest, include work from observation and leave out fan art.
    - Photograph each piece straight on, in daylight, with no glare.
    - Give the title, medium and size, and add a sketchbook page or two.
  examples:
    basics: Painting and printmaking at Mesa Verde High School in Santa Fe, NM.
    academics: 3.52 on a 4.0 scale, with AP Drawing.
    credits: Exhibiting artist in New Voices, Railyard Community Gallery
    media: "Abuela's Kitchen, oil on panel, 18 × 24 in."
    awards: Scholastic Gold Key, painting
    schedule: Senior show opening
    bio: I paint the rooms my family gathers in, usually just after everyone has left. I draw from life every day on the bus. Next I want to learn lithography and work much larger.

- code: photography
  label: Photography
  icon: camera
  aliases: [photo, photographer, photojournalism]
  primary_media_kind: image
  positions:
    Portrait: []
    Documentary: [photojournalism]
    Fine art: []
    Landscape: []
    Sports: []
    Fashion: []
    Darkroom: [analog]
  media_headline: Build a series
  media_tips:
    - Choose 12–20 images, with several that explore one idea.
    - Order them so each picture leads to the next, and leave off watermarks.
    - Get permission from the people you photograph.
  examples:
    basics: Documentary and portrait photographer at Cass Park High School in Detroit, MI.
    academics: 3.44 on a 4.0 scale, with AP 2-D Art and Design.
    credits: Photo editor, The Cass Park Courier
    media: "Closing Time, no. 3, 35 mm film."
    awards: Scholastic Silver Key, photography
    schedule: Closing Time, library exhibition opening
    bio: For a year I've photographed the shopkeepers on my street as they lock up. I develop my own film and give everyone a print. I want to study photojournalism.

- code: design
  label: Design
  icon: shapes
  aliases: [graphic design, fashion design, architecture, industrial design]
  primary_media_kind: image
  positions:
    Graphic: []
    Fashion: []
    Product: [industrial]
    Interaction: [UX, UI]
    Architecture: []
    Interior: []
    Typography: [lettering]
  media_headline: Show how you got there
  media_tips:
    - For each project, show the problem, your sketches and the result.
    - Include something you made by hand and something people really used.
    - Say which part was yours in team projects.
  examples:
    basics: Graphic design and typography at Bayview High School in Oakland, CA.
    academics: 3.66 on a 4.0 scale, with AP 2-D Art and Design.
    credits: Identity designer, Bayview Night Market
    media: "Night Market signs: sketches, tests and the final set."
    awards: First place, state advertising design contest
    schedule: National Portfolio Day review
    bio: I redrew our school's confusing map, and new students stopped getting lost. Since then I've designed for six clubs and a food bank. I want to study type and wayfinding.

- code: film
  label: Film
  icon: film
  aliases: [filmmaking, cinema, video production, film and video, film production]
  primary_media_kind: video
  positions:
    Directing: [director]
    Cinematography: [DP, camera]
    Editing: [editor]
    Screenwriting: []
    Documentary: []
    Producing: [producer]
    Sound: []
  media_headline: One finished short beats a montage
  media_tips:
    - Share 5–10 minutes and state your own role in the title.
    - Clear dialogue matters more than an expensive camera.
    - Use music you have permission for, and add longer work as a film link.
  examples:
    basics: Directing and editing at Midtown High School in Atlanta, GA.
    academics: 3.50 on a 4.0 scale, with AP Language.
    credits: Director and editor of Night Bus, a short film
    media: "Night Bus, 7 minutes. Written, directed and edited by me."
    awards: Best Short, state student film festival
    schedule: Night Bus screening at the youth film festival
    bio: I make small films about people waiting for something. My crew is four friends and my little brother on boom. I want to get better at directing actors.

- code: animation
  label: Animation and games
  icon: game-controller
  aliases: [game design, game development, game art, games]
  primary_media_kind: video
  positions:
    2D animation: [2D]
    3D animation: [3D]
    Stop motion: []
    Storyboarding: []
    Character design: []
    Concept art: []
    Game design: []
    Game programming: []
  media_headline: Keep your reel under two minutes
  media_tips:
    - Open with your best shot, and use your own characters.
    - Add life drawing and storyboards as images.
    - For games, record real play and say what you built.
  examples:
    basics: 2D animation and game design at Lakeview High School in Orlando, FL.
    academics: 3.61 on a 4.0 scale, with AP Computer Science.
    credits: Animator and designer of Moth Post, a game jam entry
    media: "Animation reel: walk cycles, lip sync and a 20-second short."
    awards: Audience award, student game jam
    schedule: Student games showcase demo
    bio: I started with flipbooks in my math notes and now animate a moth who delivers mail. I go to figure drawing every week. I want to become a story artist.

- code: writing
  label: Writing
  icon: create
  aliases: [creative writing, playwriting, screenwriting, poetry, journalism]
  primary_media_kind: document
  positions:
    Fiction: []
    Poetry: [poet]
    Creative nonfiction: [essay]
    Playwriting: [playwright]
    Screenwriting: []
    Journalism: []
    Spoken word: []
  media_headline: Send your best 10–20 pages
  media_tips:
    - Upload each piece as a PDF, with your strongest first page up front.
    - Use standard script format for plays and screenplays.
    - Take your email, phone number and address off every page.
  examples:
    basics: Fiction and playwriting at Old Town High School in Richmond, VA.
    academics: 3.89 on a 4.0 scale, with AP Literature.
    credits: Playwright of The Lost and Found, Young Playwrights Festival
    media: "The Lost and Found, a one-act play, 14 pages."
    awards: Scholastic Gold Key, short story
    schedule: Staged reading of The Lost and Found
    bio: I write about siblings who can't say what they mean. I edit our literary magazine and have learned to love a fifth draft. I'm looking for a tough, kind workshop.

- code: technical_theatre
  label: Technical theatre
  icon: construct
  aliases: [technical theater, tech theatre, tech theater, stagecraft, stage crew, theatre design, stage management]
  primary_media_kind: image
  positions:
    Stage management: [stage manager, SM]
    Lighting: [lights]
    Sound: []
    Scenic: [set design]
    Costumes: [wardrobe]
    Props: []
    Hair and makeup: [makeup]
    Projections: []
    Technical direction: [TD]
  media_headline: Show the process and the show
  media_tips:
    - Choose 10–20 captioned pieces, from research and drafts to production photos.
    - Add plots, cue sheets or prompt-book pages as PDFs.
    - Remove contact sheets and other people's details from your paperwork.
  examples:
    basics: Lighting and stage management at Three Rivers High School in Pittsburgh, PA.
    academics: 3.57 on a 4.0 scale, with physics and drafting.
    credits: Lighting designer for The Crucible, Three Rivers Mainstage
    media: "The Crucible, act four: research, plot and final look."
    awards: Superior rating, state thespian festival lighting design
    schedule: Radium Girls, opening night
    bio: I lit my first show with 18 working instruments and learned to make each one count. I train our new crew and keep very tidy paperwork. I want to design for dance.

- code: other_creative
  label: Other creative field
  icon: sparkles
  aliases: [other]
  primary_media_kind: video
  positions: {}
  media_headline: Lead with the work you love most
  media_tips:
    - Choose a few finished, recent pieces and put the strongest first.
    - Say what each one is and which part you made.
    - Add one look at your process.
  examples:
    basics: Add your field as your focus, such as Puppetry or Circus arts.
    academics: 3.60 on a 4.0 scale, with sculpture and drama.
    credits: Puppet builder and performer in The Tin Whale, City Fringe
    media: "The Tin Whale, opening scene. Built and performed by me."
    awards: Best newcomer, City Fringe
    schedule: The Tin Whale at the children's museum
    bio: I build puppets from things people throw away and perform at our library every month. I want a program that lets me mix sculpture and theatre.
