# positions maps each label to its aliases. The first three stats make the Stats section's example.
# The first media tip is the summary on the guided-prompt card.
- code: baseball
  label: Baseball
  icon: baseball
  aliases: [hardball]
  positions:
    Right-handed pitcher: [RHP]
    Left-handed pitcher: [LHP]
    Catcher: [C]
    First base: [1B]
    Second base: [2B]
    Third base: [3B]
    Shortstop: [SS]
    Outfield: [OF, LF, CF, RF, outfielder]
    Utility: [UTIL]
  stats:
    - { label: Exit velocity, unit: mph, example: "92" }
    - { label: 60-yard dash, unit: sec, example: "6.85" }
    - { label: Batting average, example: ".412" }
    - { label: Pitch speed, unit: mph, example: "86" }
    - { label: Pop time, unit: sec, example: "1.98" }
    - { label: ERA, example: "2.14" }
  media_headline: Show your swing from two angles
  media_tips:
    - Film from the open side and from behind, then add a few game at-bats.
    - Pitchers, show every pitch from behind the catcher with the radar reading in view.
    - Fielders, include balls to your left, to your right and straight at you, with the throw.
  examples:
    basics: Shortstop and right-handed pitcher at Desert Ridge High School in Mesa, AZ.
    academics: 3.45 on a 4.0 scale, kept up through a 30-game spring season.
    media: "Summer skills video: ten swings, eight ground balls and a timed 60."
    awards: First Team All-Region shortstop
    schedule: Desert Fall Classic, pool game against Canyon 17U
    bio: I hit leadoff and take pride in long at-bats. After a slow sophomore spring I rebuilt my swing and added 7 mph of exit velocity. I want to study construction management.

- code: basketball
  label: Basketball
  icon: basketball
  aliases: [bball, hoops]
  positions:
    Point guard: [PG]
    Shooting guard: [SG]
    Small forward: [SF, wing]
    Power forward: [PF]
    Center: [C, post]
  stats:
    - { label: Points, unit: per game, example: "16.4" }
    - { label: Assists, unit: per game, example: "5.2" }
    - { label: Height, example: 6'2" }
    - { label: Rebounds, unit: per game, example: "7.1" }
    - { label: Three-point shooting, unit: "%", example: "38" }
    - { label: Steals, unit: per game, example: "2.3" }
  media_headline: Show both ends of the floor
  media_tips:
    - Mix your scoring with passes, stops and rebounds. Coaches skip a reel of layups.
    - Film from the stands at half court so all ten players stay in view.
    - Add one unedited half against your strongest opponent.
  examples:
    basics: Point guard at Eastside High School in Gary, IN.
    academics: 3.30 on a 4.0 scale, up every semester since ninth grade.
    media: "Junior season highlights: number 3 in white, best five plays first."
    awards: Conference Defensive Player of the Year
    schedule: Holiday Invitational semifinal against Central
    bio: I'm a pass-first guard who asks for the other team's best scorer. I run our morning shooting group and coach third graders on Saturdays. I plan to study physical therapy.

- code: beach_volleyball
  label: Beach volleyball
  icon: sunny
  aliases: [sand volleyball, beach vb]
  positions:
    Blocker: []
    Defender: []
    Split blocker: [split]
    Left side: []
    Right side: []
  stats:
    - { label: Height, example: 5'11" }
    - { label: Approach touch, example: 9'6" }
    - { label: Pair record, example: 24–6 }
    - { label: Best finish, example: 3rd }
  media_headline: Let the whole rally play
  media_tips:
    - Film from behind the end line and keep each rally from serve to whistle.
    - Say what you are wearing and which side you play, since there are no numbers.
    - Include a windy day. Coaches want to see you adjust.
  examples:
    basics: Left-side defender at Gulf Shores High School in Sarasota, FL.
    academics: 3.75 on a 4.0 scale, with dual-enrollment marine science.
    media: "Gold bracket final, set two: blue visor, near side."
    awards: 16U regional qualifier champion
    schedule: Junior beach nationals, day one pool play
    bio: I moved from indoor libero to the sand two years ago and love reading hitters. I've won with four different partners because I talk on every ball. I hope to study marine biology.

- code: bowling
  label: Bowling
  icon: bowling-ball
  aliases: [tenpin]
  positions:
    Right-handed: []
    Left-handed: []
    Two-handed: []
    Leadoff: []
    Anchor: []
  stats:
    - { label: Average, example: "204" }
    - { label: High series, example: "712" }
    - { label: Spare conversion, unit: "%", example: "84" }
    - { label: Sport-pattern average, example: "188" }
    - { label: High game, example: "289" }
  media_headline: Spares get you recruited
  media_tips:
    - Show corner pins and common spares as well as strikes.
    - Film from behind and from the side, with the whole approach in frame.
    - Name the oil pattern in the title.
  examples:
    basics: Right-handed anchor at Northview High School in Wichita, KS.
    academics: 3.60 on a 4.0 scale, with honors algebra.
    media: "Full game on a 41-foot sport pattern, filmed from behind."
    awards: State singles runner-up
    schedule: Junior Gold qualifier, morning squad
    bio: I bowl anchor because I like the tenth frame. I chart every spare I miss, and raised my conversion rate 11 points this year. I want to study accounting.

- code: cheer
  label: Cheer
  icon: megaphone
  aliases: [cheerleading, competitive cheer, stunt, acrobatics and tumbling]
  positions:
    Flyer: [top]
    Main base: [base]
    Side base: []
    Back spot: [backspot]
    Tumbler: []
  stats:
    - { label: Level, example: "5" }
    - { label: Running tumbling, example: Full }
    - { label: Standing tumbling, example: Tuck }
    - { label: Best finish, example: 2nd }
  media_headline: Show each skill on its own
  media_tips:
    - Group your tumbling, stunts and jumps, and show every landing.
    - Say which surface you are on. Many colleges ask for a hard mat.
    - Only include skills you can hit today, with a spotter where you need one.
  examples:
    basics: Flyer and tumbler at Oak Grove High School in Hattiesburg, MS.
    academics: 3.70 on a 4.0 scale, with anatomy and AP English.
    media: "Skills video on a hard mat: standing tuck, running full and three stunts."
    awards: All-American at summer camp
    schedule: State championship, large varsity routine
    bio: I've flown for six years and based for one, so I know what my group needs from me. I captain our game-day squad and teach a beginner tumbling class. I plan to study nursing.

- code: cross_country
  label: Cross country
  icon: footsteps
  aliases: [XC, x-country, cross country running]
  positions:
    5K: [5000]
    3 mile: []
    2 mile: []
  stats:
    - { label: 5K, example: "17:42" }
    - { label: 3200 m, example: "10:58" }
    - { label: State place, example: 14th }
    - { label: Weekly distance, unit: miles, example: "35" }
  media_headline: Your times lead, film backs them up
  media_tips:
    - One strong finish and a short side view of your stride are plenty.
    - Put the course and your time in the title.
    - Add official results as a PDF.
  examples:
    basics: 5K runner at Summit High School in Bend, OR.
    academics: 3.90 on a 4.0 scale, with AP Biology.
    media: "Last 400 m at districts, 17:42 on a hilly course."
    awards: All-State, 14th at the state meet
    schedule: Northwest regional, varsity 5K
    bio: I've dropped two minutes since ninth grade on 35 miles a week, so there is room to grow. Hills are where I pass people. I want to study environmental science.

- code: diving
  label: Diving
  icon: water
  aliases: [dive, springboard diving]
  positions:
    1-meter: [1m]
    3-meter: [3m]
    Platform: [tower]
    Synchronized: [synchro]
  stats:
    - { label: 1-meter, unit: for 11 dives, example: "438.20" }
    - { label: 3-meter, unit: for 6 dives, example: "286.45" }
    - { label: Hardest dive, example: 405C }
    - { label: State place, example: 5th }
  media_headline: Film your whole list
  media_tips:
    - Film from the side, from the first step to the entry.
    - Show all five dive groups and name each dive.
    - Keep it at real speed, and label dives you are still learning.
  examples:
    basics: 1-meter and 3-meter diver at Carmel Valley High School in Carmel, IN.
    academics: 3.85 on a 4.0 scale, with honors physics.
    media: "3-meter optional list: 105B, 205C, 305C, 405C and 5233D."
    awards: Sectional champion, 1-meter
    schedule: Zone championships, 3-meter prelims
    bio: I came to diving from gymnastics at 13 and added four optionals this year. I like the quiet second before the hurdle. I plan to study mechanical engineering.

- code: fencing
  label: Fencing
  icon: flash
  aliases: []
  positions:
    Foil: []
    Épée: []
    Saber: [sabre]
  stats:
    - { label: Rating, example: B26 }
    - { label: National rank, example: "48" }
    - { label: Best finish, example: Top 16 }
    - { label: Pool bouts won, unit: "%", example: "72" }
  media_headline: Share a full 15-touch bout
  media_tips:
    - Keep both fencers and the scoring box in frame.
    - Say which side you are on and name the event and round.
    - A close bout against a stronger fencer tells more than an easy win.
  examples:
    basics: Left-handed épéeist at Montclair High School in Montclair, NJ.
    academics: 3.92 on a 4.0 scale, SAT 1420.
    media: "Junior épée round of 32, fencing on the left, won 15–13."
    awards: Regional junior circuit gold, épée
    schedule: Junior Olympics, épée pools
    bio: I'm a patient left-hander who keeps a notebook on every opponent. I referee youth events and repair my club's weapons. I want to study economics.

- code: field_hockey
  label: Field hockey
  icon: locate
  aliases: [FH]
  positions: &field_positions
    Goalkeeper: [GK, keeper, goalie]
    Defender: [D, defense, back, center back, fullback, CB]
    Midfielder: [M, MF, mid, midfield]
    Forward: [F, FW, striker, winger]
  stats:
    - { label: Goals, example: "15" }
    - { label: Assists, example: "9" }
    - { label: League, example: Premier U19 }
    - { label: Save rate, unit: "%", example: "86" }
  media_headline: Show your first touch
  media_tips:
    - Start each clip before the ball arrives so coaches see you receive and decide.
    - Film from high up, on turf if you can.
    - Include your job on penalty corners.
  examples:
    basics: Midfielder at Lower Valley High School in Lancaster, PA.
    academics: 3.80 on a 4.0 scale, with AP Chemistry.
    media: "Fall highlights: outlets, tackles and corner inserts, number 12 in green."
    awards: First Team All-League midfielder
    schedule: National club festival, pool game one
    bio: I play center mid and insert on corners. My best skill is winning the ball back in the first three seconds. I hope to study public health.

- code: flag_football
  label: Flag football
  icon: flag
  aliases: [flag]
  positions:
    Quarterback: [QB]
    Receiver: [WR, wide receiver]
    Running back: [RB]
    Center: [C]
    Rusher: [blitzer]
    Linebacker: [LB]
    Defensive back: [DB, safety, cornerback]
  stats:
    - { label: 40-yard dash, unit: sec, example: "5.21" }
    - { label: Touchdowns, example: "18" }
    - { label: Flag pulls, example: "46" }
    - { label: Height, example: 5'7" }
    - { label: Vertical, unit: in, example: "23" }
    - { label: Shuttle, unit: sec, example: "4.70" }
  media_headline: Lead with speed and hands
  media_tips:
    - Open with your best catches, throws or flag pulls, from snap to whistle.
    - Show offense and defense if you play both.
    - Add a timed 40 and a shuttle in one unedited clip.
  examples:
    basics: Receiver and defensive back at Palm Bay High School in Tampa, FL.
    academics: 3.50 on a 4.0 scale, with honors English.
    media: "Spring highlights: routes first, then interceptions, number 7."
    awards: District Offensive Player of the Year
    schedule: Spring showcase, 7-on-7 bracket
    bio: I helped start our school's team and have played every snap since. Track gave me speed, and film study taught me when to use it. I want to study sports management.

- code: football
  label: Football
  icon: american-football
  aliases: [american football, tackle football]
  positions:
    Quarterback: [QB]
    Running back: [RB, HB, FB]
    Wide receiver: [WR, receiver]
    Tight end: [TE]
    Offensive line: [OL, OT, OG]
    Defensive line: [DL, DE, DT, edge]
    Linebacker: [LB, OLB, ILB]
    Cornerback: [CB]
    Safety: [S, FS, SS]
    Kicker: [K]
    Punter: [P]
    Long snapper: [LS]
  stats:
    - { label: 40-yard dash, unit: sec, example: "4.62" }
    - { label: Height, example: 6'1" }
    - { label: Weight, unit: lb, example: "195" }
    - { label: Vertical, unit: in, example: "32" }
    - { label: Shuttle, unit: sec, example: "4.31" }
    - { label: Tackles, example: "84" }
    - { label: Touchdowns, example: "11" }
  media_headline: Win the first 30 seconds
  media_tips:
    - Put your five best varsity plays first, and circle yourself before the snap.
    - Show each play through the whistle, including your blocks.
    - Specialists, film several kicks or snaps in a row with no cuts.
  examples:
    basics: Safety and wide receiver at Permian Basin High School in Odessa, TX.
    academics: 3.25 on a 4.0 scale, with 10 core courses finished.
    media: "Junior season highlights, number 21 at free safety."
    awards: Second Team All-District safety
    schedule: Home game against Midland, senior night
    bio: I call our coverages and watch film with the freshmen every Sunday. I added 15 pounds this offseason and got faster. I plan to study business.

- code: golf
  label: Golf
  icon: golf
  aliases: []
  positions:
    Stroke play: []
    Match play: []
  stats:
    - { label: 18-hole average, example: "75.4" }
    - { label: Handicap, example: "1.8" }
    - { label: Low round, example: "68" }
    - { label: Driver carry, unit: yd, example: "262" }
  media_headline: Film face-on and down the line
  media_tips:
    - Show a wedge, a mid iron and your driver from both angles.
    - Add chips, bunker shots and putts with your full routine.
    - Upload tournament results with course yardage as a PDF.
  examples:
    basics: Stroke-play golfer at Pinecrest High School in Aiken, SC.
    academics: 3.70 on a 4.0 scale, ACT 27.
    media: "Swing video: wedge, 7-iron and driver, then three holes on the course."
    awards: Region medalist, 71–73
    schedule: Junior tour spring open, first round
    bio: My short game keeps me in every round, and I track strokes gained to plan my practice. I caddie in the summer. I want to study finance.

- code: gymnastics
  label: Gymnastics
  icon: body
  aliases: [artistic gymnastics]
  positions:
    All-around: [AA]
    Vault: []
    Uneven bars: [bars]
    Beam: [balance beam]
    Floor: []
    Pommel horse: []
    Rings: []
    Parallel bars: []
    High bar: []
  stats:
    - { label: Level, example: "10" }
    - { label: All-around, example: "37.650" }
    - { label: Beam, example: "9.625" }
    - { label: Best finish, example: 2nd }
  media_headline: One full routine for each event
  media_tips:
    - Use meet footage from salute to salute, with no cuts.
    - Put the meet and your score in the title.
    - Keep skills you are still training in a separate clip.
  examples:
    basics: All-around gymnast, strongest on beam, at Westlake High School in Lehi, UT.
    academics: 3.95 on a 4.0 scale, while training 24 hours a week.
    media: "Beam at regionals, 9.625."
    awards: Level 10 state beam champion
    schedule: Winter classic, Level 10 session
    bio: I'm the one my team wants first on beam. I hit 22 of 24 routines last season and am training a new vault. I plan to study kinesiology.

- code: ice_hockey
  label: Ice hockey
  icon: snow
  aliases: [hockey]
  positions:
    Goaltender: [G, goalie, goalkeeper]
    Defense: [D, defenseman]
    Center: [C]
    Left wing: [LW]
    Right wing: [RW]
  stats:
    - { label: Goals, example: "21" }
    - { label: Assists, example: "28" }
    - { label: League, example: 16U AAA }
    - { label: Save percentage, example: ".921" }
  media_headline: Show full shifts
  media_tips:
    - Coaches watch your skating and what you do without the puck.
    - Film from high at center ice and give your number and jersey color.
    - Goalies, include rebounds and how you reset after a goal.
  examples:
    basics: Right-shot defense at Lakeshore High School in Duluth, MN.
    academics: 3.55 on a 4.0 scale, with honors math.
    media: "Every shift from the section final, number 4 in red."
    awards: All-Conference defense
    schedule: Section quarterfinal against Hermantown
    bio: I'm a puck-moving defender who runs our power play and loves the penalty kill. I help with learn-to-skate on Sundays. I want to study civil engineering.

- code: lacrosse
  label: Lacrosse
  icon: shield
  aliases: [lax]
  positions:
    Attack: [A, attacker]
    Midfield: [M, middie, midfielder]
    Defense: [D, defender]
    Goalie: [G, goalkeeper]
    Long-stick midfield: [LSM]
    Faceoff or draw: [FOGO, draw specialist]
  stats:
    - { label: Goals, example: "42" }
    - { label: Assists, example: "23" }
    - { label: Ground balls, example: "61" }
    - { label: League, example: Class A }
    - { label: Save rate, unit: "%", example: "58" }
  media_headline: Prove you have two hands
  media_tips:
    - Dodge, pass and finish with each hand in the first minute.
    - Include rides, clears and ground balls.
    - Name the opponent or tournament for each group of plays.
  examples:
    basics: Two-way midfielder at Severn Run High School in Annapolis, MD.
    academics: 3.65 on a 4.0 scale, SAT 1280.
    media: "Summer club highlights: dodges, feeds and rides, number 18."
    awards: First Team All-County midfield
    schedule: Fall recruiting invitational, game two
    bio: I led our team in ground balls two years running. A winter of wall ball made my left hand a real threat. I plan to study political science.

- code: rowing
  label: Rowing
  icon: boat
  aliases: [crew]
  positions:
    Port: []
    Starboard: []
    Sculler: [sculling]
    Coxswain: [cox]
    Lightweight: []
  stats:
    - { label: 2K erg, example: "7:18.4" }
    - { label: Height, example: 5'11" }
    - { label: Weight, unit: lb, example: "160" }
    - { label: 6K erg, example: "23:41.0" }
  media_headline: Twenty strokes from the side
  media_tips:
    - Ask your coach to film from the launch at steady state and at race pace.
    - Name your seat, and add a photo of your erg screen.
    - Coxswains, upload the audio of one race and one practice.
  examples:
    basics: Port rower and sculler at Green Lake High School in Seattle, WA.
    academics: 3.88 on a 4.0 scale, with AP Calculus.
    media: "Varsity eight, six seat, at rates 20 and 34."
    awards: Regional silver, varsity eight
    schedule: Head of the Lake, youth eight
    bio: I started as a novice two years ago and have taken 41 seconds off my 2K. I row both sides and like early mornings. I want to study oceanography.

- code: rugby
  label: Rugby
  icon: american-football
  aliases: [rugby union, rugby sevens, rugby 7s]
  positions:
    Prop: []
    Hooker: []
    Lock: [second row]
    Back row: [flanker, number eight]
    Scrum-half: []
    Fly-half: []
    Center: [centre]
    Wing: [winger]
    Fullback: []
  stats:
    - { label: Tries, example: "12" }
    - { label: Tackles, unit: per match, example: "11" }
    - { label: Level, example: State select }
    - { label: Best finish, example: 2nd }
  media_headline: Show your work between carries
  media_tips:
    - Include safe tackles, rucks and support lines as well as tries.
    - Label sevens and fifteens separately.
    - Add your set-piece job, or passes off both hands.
  examples:
    basics: Back row at Front Range High School in Boulder, CO.
    academics: 3.40 on a 4.0 scale, with honors history.
    media: "Fifteens highlights: tackles, turnovers and carries, number 7."
    awards: State select side
    schedule: Mountain sevens, pool play
    bio: I found rugby after wrestling and felt at home at the first ruck. I lead our warm-ups and recruit half our new players. I plan to study criminal justice.

- code: skiing
  label: Skiing
  icon: snow
  aliases: [ski, alpine skiing, nordic skiing, cross country skiing]
  positions:
    Slalom: [SL]
    Giant slalom: [GS]
    Nordic classic: []
    Nordic skate: []
    Freestyle: []
  stats:
    - { label: Slalom points, example: "68.40" }
    - { label: Giant slalom points, example: "74.15" }
    - { label: Best finish, example: 4th }
  media_headline: Film from below the pitch
  media_tips:
    - Show at least ten linked turns or strides, with your whole body in frame.
    - Name the venue, the snow and your bib number.
    - Include one race run and one training run.
  examples:
    basics: Slalom and giant slalom racer at Green Mountain High School in Stowe, VT.
    academics: 3.72 on a 4.0 scale, with winter coursework done on the road.
    media: "Slalom second run on hard snow, bib 23."
    awards: State slalom podium, third
    schedule: Eastern Cup giant slalom
    bio: I ski best when the course is icy and rutted. I tune my own skis and coach the under-10 group. I want to study geology.

- code: soccer
  label: Soccer
  icon: football
  aliases: [futbol, association football]
  positions: *field_positions
  stats:
    - { label: Goals, example: "12" }
    - { label: Assists, example: "14" }
    - { label: League, example: ECNL }
    - { label: Shutouts, example: "11" }
    - { label: Save rate, unit: "%", example: "82" }
    - { label: Minutes, example: "1,640" }
  media_headline: Open with your best five plays
  media_tips:
    - Coaches decide fast. Mark yourself before each play and keep it to 3–5 minutes.
    - Film from high on the sideline so your runs and positioning show.
    - Goalkeepers, add crosses, distribution and one-on-ones to your saves.
  examples:
    basics: Midfielder at Riverside High School in Austin, TX.
    academics: 3.80 on a 4.0 scale, kept up through club and school seasons.
    media: "Fall season highlights: number 8 in white, center midfield."
    awards: First Team All-District midfielder
    schedule: Desert showcase against Sereno 09, field 4
    bio: I'm a two-footed midfielder who loves switching play under pressure. I captain my club team and referee under-8 games on weekends. I want to study biology.

- code: softball
  label: Softball
  icon: baseball
  aliases: [fastpitch, fastpitch softball]
  positions:
    Pitcher: [P, RHP, LHP]
    Catcher: [C]
    First base: [1B]
    Second base: [2B]
    Third base: [3B]
    Shortstop: [SS]
    Outfield: [OF, LF, CF, RF, outfielder]
    Utility: [UTIL]
  stats:
    - { label: Batting average, example: ".438" }
    - { label: Exit velocity, unit: mph, example: "68" }
    - { label: Home to first, unit: sec, example: "2.85" }
    - { label: Pitch speed, unit: mph, example: "61" }
    - { label: Pop time, unit: sec, example: "1.85" }
    - { label: ERA, example: "1.62" }
  media_headline: Start with a skills video
  media_tips:
    - Show hitting, fielding and running with a few reps of each, then game clips.
    - Pitchers, name each pitch and film it from behind the catcher.
    - Slappers, show the soft slap, the power slap and the bunt.
  examples:
    basics: Catcher and third base at Red River High School in Norman, OK.
    academics: 3.68 on a 4.0 scale, ACT 25.
    media: "Catching skills: framing, blocks and throws to second with pop times."
    awards: All-Conference catcher
    schedule: Summer showcase, pool game against Texas Glory
    bio: I call my own games and know what each of our pitchers needs to hear. I threw out 19 runners last spring. I plan to teach elementary school.

- code: swimming
  label: Swimming
  icon: water
  aliases: [swim, swim team, swim and dive, swimming and diving]
  positions:
    Sprint freestyle: [sprint free]
    Distance freestyle: [distance free]
    Backstroke: [back]
    Breaststroke: [breast]
    Butterfly: [fly]
    Individual medley: [IM]
  stats:
    - { label: 100 free, unit: SCY, example: "51.84" }
    - { label: 200 IM, unit: SCY, example: "2:06.31" }
    - { label: 500 free, unit: SCY, example: "4:58.10" }
    - { label: 100 fly, unit: LCM, example: "1:03.72" }
  media_headline: One race, start to touch
  media_tips:
    - Put your lane, the event, the course and your time in the title.
    - Keep your start, turns and underwaters in frame.
    - Add official results as a PDF, since times come first.
  examples:
    basics: Butterfly and individual medley swimmer at Bayside High School in Irvine, CA.
    academics: 3.91 on a 4.0 scale, with AP Statistics.
    media: "200 IM final, lane 4, short course yards, 2:06.31."
    awards: Sectional champion, 200 IM
    schedule: Winter juniors, 200 IM prelims
    bio: I race best on relays and in the last 50. I started lifting this year and dropped three seconds in my IM. I teach swim lessons and want to study neuroscience.

- code: tennis
  label: Tennis
  icon: tennisball
  aliases: []
  positions:
    Singles: []
    Doubles: []
  stats:
    - { label: UTR, example: "8.64" }
    - { label: Singles record, example: 22–4 }
    - { label: Section rank, example: "31" }
    - { label: Doubles record, example: 15–3 }
  media_headline: Play real points
  media_tips:
    - Spend one minute on strokes, then show unedited games against a strong opponent.
    - Film from high behind the baseline with the whole court in view.
    - Include doubles. College matches start with it.
  examples:
    basics: Singles and doubles player at Peachtree High School in Marietta, GA.
    academics: 3.83 on a 4.0 scale, SAT 1350.
    media: "Four unedited games against a UTR 9, near side in blue."
    awards: Region singles champion
    schedule: Sectional level 4, first round
    bio: I'm an all-court lefty who comes forward whenever I can. Team tennis is my favorite part of the year. I string rackets for my club and plan to study marketing.

- code: track_and_field
  label: Track and field
  icon: stopwatch
  aliases: [track, T&F, TF, athletics, indoor track, outdoor track]
  positions:
    Sprints: [sprinter]
    Hurdles: [hurdler]
    Middle distance: []
    Distance: []
    Jumps: [long jump, high jump, triple jump]
    Pole vault: []
    Throws: [shot put, discus, javelin]
    Combined events: [heptathlon, decathlon]
  stats:
    - { label: 400 m, unit: FAT, example: "56.42" }
    - { label: 200 m, unit: FAT, example: "24.91" }
    - { label: Long jump, example: 18'4" }
    - { label: 1600 m, example: "4:32.10" }
    - { label: Shot put, example: 44'6" }
  media_headline: Film your best mark
  media_tips:
    - Put the event, your lane and the official mark in the title.
    - Jumpers and throwers, show three full attempts from the side.
    - Say whether a time is fully automatic or hand-timed.
  examples:
    basics: Sprints and jumps at Southwest High School in Baton Rouge, LA.
    academics: 3.58 on a 4.0 scale, with honors chemistry.
    media: "400 m regional final, lane 5, 56.42 FAT."
    awards: State finalist, 400 m
    schedule: Bayou Relays, 400 m and 4×400
    bio: I anchor our 4×400 and have set a personal best at every championship meet. This is only my second year of long jump. I want to study exercise science.

- code: volleyball
  label: Volleyball
  icon: aperture
  aliases: [indoor volleyball, vball, VB]
  positions:
    Setter: [S]
    Outside hitter: [OH, outside]
    Opposite: [OPP, right side, RS]
    Middle blocker: [MB, middle]
    Libero: [L]
    Defensive specialist: [DS]
  stats:
    - { label: Height, example: 6'0" }
    - { label: Approach touch, example: 9'10" }
    - { label: Kills, unit: per set, example: "3.8" }
    - { label: Hitting percentage, example: ".312" }
    - { label: Digs, unit: per set, example: "4.1" }
    - { label: Assists, unit: per set, example: "9.6" }
  media_headline: Film from behind your end line
  media_tips:
    - Keep the camera still, with your whole side of the court in view.
    - Group clips by skill and lead with the one your position needs most.
    - Add one unedited set so coaches see you between plays.
  examples:
    basics: Six-rotation outside hitter at Prairie View High School in Lincoln, NE.
    academics: 3.77 on a 4.0 scale, ACT 28.
    media: "Club highlights: attacking, serve receive and blocking, number 11."
    awards: All-Tournament Team, national qualifier
    schedule: Northern Lights qualifier, 17 Open pool
    bio: I play all six rotations and want the serve to come to me at 24–24. I added four inches to my approach this year. I plan to study speech therapy.

- code: water_polo
  label: Water polo
  icon: water
  aliases: [polo]
  positions:
    Goalkeeper: [GK, goalie]
    Center: [hole set, two-meter]
    Center defender: []
    Attacker: [driver]
    Utility: []
  stats:
    - { label: Goals, example: "64" }
    - { label: Assists, example: "31" }
    - { label: League, example: Division 1 }
    - { label: Save rate, unit: "%", example: "61" }
    - { label: 100 free, unit: SCY, example: "54.20" }
  media_headline: Make your cap easy to find
  media_tips:
    - Give your cap number and color, and mark yourself before each play.
    - Film from high at mid-pool and include counterattacks both ways.
    - Show your part in six-on-five and five-on-six.
  examples:
    basics: Left-handed attacker at Harbor High School in Long Beach, CA.
    academics: 3.62 on a 4.0 scale, with AP Spanish.
    media: "Junior Olympics highlights, white cap 6."
    awards: First Team All-League attacker
    schedule: Winter classic quarterfinal
    bio: I'm a left-handed attacker who wins the sprint and gets back first. I lifeguard all summer and want to study international relations.

- code: wrestling
  label: Wrestling
  icon: barbell
  aliases: []
  positions:
    Folkstyle: []
    Freestyle: []
    Greco-Roman: [greco]
  stats:
    - { label: Weight class, unit: lb, example: "144" }
    - { label: Record, example: 38–5 }
    - { label: State place, example: 3rd }
    - { label: Pins, example: "19" }
  media_headline: Share two full matches
  media_tips:
    - Choose your toughest opponents, even if one match is a close loss.
    - Show neutral, top and bottom.
    - Give your singlet color, the weight and the round in the title.
  examples:
    basics: Folkstyle and freestyle wrestler at Cedar Falls High School in Waterloo, IA.
    academics: 3.35 on a 4.0 scale, with two years of welding.
    media: "State consolation final at 144, black singlet."
    awards: Third at state, 144 lb
    schedule: District tournament, first round
    bio: I went 11–19 as a freshman and placed at state as a junior. I push the pace and never skip a morning run. I want to study agriculture.

- code: other_sport
  label: Other sport
  icon: trophy
  aliases: [other]
  positions: {}
  stats:
    - { label: Level, example: National }
    - { label: Ranking, example: "12" }
    - { label: Best finish, example: 2nd }
  media_headline: Put your best moment first
  media_tips:
    - Use competition footage and make it clear which athlete is you.
    - Name your sport and the event in the title.
    - Add official results or rankings as a PDF.
  examples:
    basics: Add your sport as your position, such as Archery or Triathlon.
    academics: 3.60 on a 4.0 scale, with honors geometry.
    media: "Recurve archery, state final, last three ends."
    awards: State indoor champion, recurve
    schedule: Outdoor nationals, qualifying round
    bio: My school has no archery team, so I started a club that now has 14 members. I shoot five days a week and log every arrow. I plan to study physics.
